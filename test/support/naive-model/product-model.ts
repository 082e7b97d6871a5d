import { roundShare, sumValues } from './arithmetic.ts';

export class ProductModel {
  lots = [];
  shortLines = [];
  lastLot;

  getStock = () =>
    sumValues(this.lots.map((lot) => lot.qtyLeft)) -
    sumValues(this.shortLines.map((line) => line.shortQty));

  getValue = () =>
    sumValues(this.lots.map((lot) => lot.costLeft)) -
    sumValues(this.shortLines.map((line) => line.estimate));

  getLastCost = (qty) =>
    this.lastLot ? roundShare(this.lastLot.costIn, qty, this.lastLot.qtyIn) : 0;

  drawFromLots(line, qty, lots) {
    let drawn = 0;
    for (const lot of lots) {
      const part = Math.min(qty - drawn, lot.qtyLeft);
      if (part === 0) continue;
      const cost = Math.max(
        0,
        lot.costLeft - roundShare(lot.costIn, lot.qtyLeft - part, lot.qtyIn),
      );
      lot.qtyLeft -= part;
      lot.costLeft -= cost;
      line.cost += cost;
      line.takings.push({ lot, qty: part, cost });
      drawn += part;
    }
    return drawn;
  }

  removeGoods(qty, lotKey) {
    const line = { cost: 0, takings: [] };
    const lots = [...this.lots.filter((lot) => lot.key === lotKey), ...this.lots];
    line.shortQty = qty - this.drawFromLots(line, qty, lots);
    line.estimate = this.getLastCost(line.shortQty);
    line.cost += line.estimate;
    if (line.shortQty > 0) this.shortLines.push(line);
    return line;
  }

  addGoods(key, qty, cost, isPurchased) {
    const lot = { key, qtyIn: qty, qtyLeft: qty, costIn: cost, costLeft: cost };
    this.lots.push(lot);
    if (isPurchased && cost > 0) this.lastLot = lot;
    this.settleShortLines();
    return { cost: 0 - cost };
  }

  releaseEstimate(line, qty) {
    if (qty === 0) return 0;
    const part = roundShare(line.estimate, qty, line.shortQty);
    line.estimate -= part;
    line.shortQty -= qty;
    return part;
  }

  settleShortLines() {
    for (const line of this.shortLines) {
      const released = this.releaseEstimate(
        line,
        this.drawFromLots(line, line.shortQty, this.lots),
      );
      line.cost -= released;
    }
  }

  restoreGoods(line, qty) {
    let remaining = qty - Math.min(qty, line.shortQty);
    let cost = this.releaseEstimate(line, qty - remaining);
    for (const taking of line.takings.toReversed()) {
      const part = Math.min(remaining, taking.qty);
      if (part === 0) continue;
      const partCost = roundShare(taking.cost, part, taking.qty);
      taking.qty -= part;
      taking.cost -= partCost;
      taking.lot.qtyLeft += part;
      taking.lot.costLeft += partCost;
      cost += partCost;
      remaining -= part;
    }
    this.settleShortLines();
    return { cost };
  }
}
