// The router evaluates a screen's modules when it first opens. These screens have large
// dependencies and open while a customer waits, so they are evaluated at start-up instead.

import '../products/ProductsScreen';
import '../receipts/ReceiptScreen';
import '../sales/NewSaleScreen';
