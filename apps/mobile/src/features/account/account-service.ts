import type { RouteResponse } from '@guide/core/api';
import { accountRoutes, authRoutes, profileSchema } from '@guide/core/contracts/accounts';
import { itemVersionsSchema } from '@guide/core/schemas';
import { selectLanguage, type Language } from '@guide/core/text';
import { getAppLanguage } from '../../i18n/app-language';
import type { RuntimeContext } from '../../runtime/runtime-context';
import { openMemberDocument } from '../../sync/member-document';

export async function createAccountService(context: RuntimeContext) {
  const { api, i18n, platform, session, settings } = context;

  /** The session keeps the whole user, whose role and suspension a moderator can change. */
  async function storeUser({ user, versions }: RouteResponse<typeof accountRoutes.getAccount>) {
    await session.updateUser(user);
    return { ...profileSchema.parse(user), versions };
  }

  const profile = await openMemberDocument(context, {
    name: 'profile-change',
    valueSchema: profileSchema.extend({ versions: itemVersionsSchema }),
    changeSchema: accountRoutes.updateAccount.body,
    defaultValue: { versions: {} },
    fetchValue: (userApi) => userApi.request(accountRoutes.getAccount, {}).then(storeUser),
    sendChange: (body, userApi) =>
      userApi.request(accountRoutes.updateAccount, { body }).then(storeUser),
    applyChange: (value, change) => ({ ...value, ...change }),
    createChange: (fieldName, value: Record<string, unknown>) => ({
      [fieldName]: value[fieldName],
    }),
  });

  return {
    profileStore: profile.store,
    synchronizeProfile: profile.synchronizeData,
    requestSignInCode: (email: string) =>
      api.request(authRoutes.createCode, { body: { email, language: getAppLanguage(i18n) } }),
    signIn: (email: string, code: string) =>
      session.signIn({ email, code, language: getAppLanguage(i18n) }),
    setDisplayName: (displayName: string) =>
      profile.submitChange({ id: 'displayName', payload: { displayName } }),
    /** `null` follows the device. The server uses the result for push messages. */
    async setLanguage(language: Language | null): Promise<void> {
      await settings.updateState({ language });
      if (session.getUserId() === null) return;
      const payload = { language: language ?? selectLanguage(platform.device.getLocaleTags()) };
      await profile.submitChange({ id: 'language', payload });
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
