import { toLocalDate } from '@bowball/domain';
import { getAccountRefs } from '../../functions/shared/index.js';
import { buildSampleLog } from '../sampleData/index.js';
import { TEST_LOGINS } from '../testLogins.js';
import { emulatorAdmin } from './emulatorAdmin.js';
import { signInToEmulator } from './emulatorUser.js';
import { seedAccount } from './seedAccount.js';

const SESSION_COUNTS_BY_TIER = { free: 24, pro: 150 };

/** Creates the account of each test login that should have one. Existing accounts are not changed. */
export async function seedTestLogins() {
  for (const login of TEST_LOGINS) {
    const { uid } = await signInToEmulator(login);
    const userSnapshot = await getAccountRefs(emulatorAdmin.firestore, uid).user.get();
    if (!login.tier || userSnapshot.exists) continue;

    const records = buildSampleLog({
      today: toLocalDate(Date.now()),
      sessionCount: SESSION_COUNTS_BY_TIER[login.tier],
      displayName: login.displayName,
    });
    await seedAccount({ ...login, records });
  }
}
