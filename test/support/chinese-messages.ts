// Importing this module activates the app's Chinese catalogs in a Node test.

import { i18n } from '@lingui/core';

const catalogs = import.meta.glob('../../apps/mobile/src/**/zh.po', { eager: true });
for (const { messages } of Object.values(catalogs)) i18n.load('zh', messages);
i18n.activate('zh');
