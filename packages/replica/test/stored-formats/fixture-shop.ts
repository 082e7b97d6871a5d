import path from 'node:path';
import { createSeededRandom } from '../../../../dev/seeded-random.ts';
import { SimulatedPhone } from '../../../../test/simulation/simulated-phone.ts';
import { SimulatedServer } from '../../../../test/simulation/simulated-server.ts';
import { SimulatedStorage } from '../../../../test/simulation/simulated-storage.ts';

const SHOP_ID = '00000000-0000-4000-8000-000000000001';
const OWNER_ID = '00000000-0000-4000-8000-000000000002';

export const getFixturePath = (version) =>
  path.join(import.meta.dirname, `version-${version}.db.gz`);

/** Opens the owner's phone on the database at `filePath`, against a server whose shop is empty. */
export async function openFixturePhone(filePath, seed) {
  const random = createSeededRandom(seed);
  const server = Object.assign(new SimulatedServer(random, () => Date.UTC(2027, 2, 1)), {
    shopId: SHOP_ID,
  });
  await server.createShop(OWNER_ID);
  const phone = new SimulatedPhone({ random, server }, 'owner', OWNER_ID);
  phone.storage = new SimulatedStorage(filePath);
  await phone.signIn();
  return phone;
}
