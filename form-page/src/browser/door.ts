/** Signing in to a form that asks for it. The token lasts as long as the tab. */
import { createApi, type Api } from '@intray/core/api/client';
import { providersAnswerIn } from '@intray/device/openid';
import { httpTransport } from '@intray/device/transport';
import { tabStorage } from '@intray/device/web-storage';
import type { PageData } from '../page-data';
import type { Door } from '../page/surroundings';

const FLOW = 'intray flow';
const HAS_LEFT = 'intray has left';
const transport = httpTransport();
const tokenKey = (formId: string): string => `intray token ${formId}`;

export const apiWith = (pass?: string): Api => createApi(transport, pass);
const api = apiWith();

export function passTo(formId: string): string | undefined {
  return tabStorage.getItem(tokenKey(formId)) ?? undefined;
}

export function createDoor(
  id: string,
  onEntered: (data: PageData) => void,
): Door & { tryWithoutAsking(hasWindowsSignIn?: boolean): Promise<void> } {
  async function open(token: string): Promise<void> {
    const request = { method: 'GET', headers: { authorization: `Bearer ${token}` } };
    const data = (await (
      await transport(`/f/${id}?lang=${document.documentElement.lang}`, request)
    ).json()) as PageData;
    if (data.form.signIn) return;
    tabStorage.setItem(tokenKey(id), token);
    tabStorage.setItem(`${tokenKey(id)} form`, JSON.stringify(data));
    onEntered(data);
  }

  return {
    sendCode: (email, language) => api('POST /auth/code', { body: { email, language } }),
    enter: async (email, code) =>
      open(
        (await api('POST /public/forms/{id}/sign-in', { params: { id }, body: { email, code } }))
          .token,
      ),
    enterByPassword: async (body) =>
      open((await api('POST /public/forms/{id}/directory', { params: { id }, body })).token),
    async visitProvider() {
      const { url, flow } = await api('POST /auth/openid/start', { body: { formId: id } });
      tabStorage.setItem(FLOW, flow);
      location.assign(url);
    },
    leave() {
      tabStorage.setItem(HAS_LEFT, 'yes');
      tabStorage.removeItem(tokenKey(id));
      tabStorage.removeItem(`${tokenKey(id)} form`);
      location.reload();
    },
    async tryWithoutAsking(hasWindowsSignIn) {
      const query = providersAnswerIn(location.href);
      const token = tabStorage.getItem(tokenKey(id));
      const kept = tabStorage.getItem(`${tokenKey(id)} form`);
      if (query) {
        history.replaceState(history.state, '', location.pathname);
        await open(
          (
            await api('POST /public/forms/{id}/openid', {
              params: { id },
              body: { flow: tabStorage.getItem(FLOW) ?? '', query },
            })
          ).token,
        );
      } else if (token) {
        await open(token).catch(() => kept && onEntered(JSON.parse(kept) as PageData));
      } else if (
        hasWindowsSignIn &&
        navigator.userAgent.includes('Windows') &&
        !tabStorage.getItem(HAS_LEFT)
      ) {
        await open(((await (await fetch(`/f/${id}/windows`)).json()) as { token: string }).token);
      }
    },
  };
}
