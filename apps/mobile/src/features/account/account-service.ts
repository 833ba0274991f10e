import { accountRoutes, authRoutes } from '@guide/core/contracts/accounts';
import { selectLanguage, type Language } from '@guide/core/text';
import { MINUTE_MS } from '@guide/core/time';
import type { z } from 'zod';
import { getAppLanguage } from '../../i18n/app-language';
import type { RuntimeContext } from '../../runtime/runtime-context';

const PROFILE_INTERVAL_MS = 15 * MINUTE_MS;

type ProfileChange = z.infer<typeof accountRoutes.updateAccount.body>;

export async function createAccountService({
  api,
  i18n,
  outbox,
  platform,
  session,
  settings,
  sync,
}: RuntimeContext) {
  const profileChanges = await outbox.openQueue({
    type: 'profile-change',
    payloadSchema: accountRoutes.updateAccount.body,
    async sendPayload(body, sender) {
      const { user } = await sender.api.request(accountRoutes.updateAccount, { body });
      await session.updateUser(user);
    },
  });

  async function updateProfile(
    fieldName: keyof ProfileChange,
    payload: ProfileChange,
  ): Promise<void> {
    const userId = session.getUserId();
    if (userId !== null) await profileChanges.addEntry({ userId, id: fieldName, payload });
  }

  // A moderator can change the role or suspend the member at any time.
  sync.registerTask({
    intervalMs: PROFILE_INTERVAL_MS,
    async synchronizeData() {
      const storedUser = session.store.getState().user;
      if (!storedUser) return;
      const { user } = await api.request(accountRoutes.getAccount, {});
      // An upload that finished meanwhile has stored a newer profile.
      if (session.store.getState().user === storedUser) await session.updateUser(user);
    },
  });

  return {
    pendingProfileStore: profileChanges.store,
    requestSignInCode: (email: string) =>
      api.request(authRoutes.createCode, { body: { email, language: getAppLanguage(i18n) } }),
    signIn: (email: string, code: string) =>
      session.signIn({ email, code, language: getAppLanguage(i18n) }),
    setDisplayName: (displayName: string) => updateProfile('displayName', { displayName }),
    /** `null` follows the device. The server uses the result for push messages. */
    async setLanguage(language: Language | null): Promise<void> {
      await settings.updateState({ language });
      await updateProfile('language', {
        language: language ?? selectLanguage(platform.device.getLocaleTags()),
      });
    },
    async exportAccountData(): Promise<void> {
      await platform.documents.shareDocument({
        fileName: 'account-data.json',
        mediaType: 'application/json',
        bytes: await api.requestBytes(accountRoutes.exportAccount, {}),
      });
    },
  };
}
