import type { FillingSession } from '@intray/core/filling/session';

/** Keeps what lies outside the drawn page in step: language, title, focus and the Back button. */
export function followInDocument(session: FillingSession): void {
  let { turn, step } = session.view();

  function update(): void {
    const view = session.view();
    const { documentElement } = document;
    if (documentElement.lang !== view.voice.language) {
      documentElement.lang = view.voice.language;
      documentElement.dir = view.voice.direction;
      document.title = view.title;
    }
    if (view.step !== step && view.step !== history.state) history.pushState(view.step, '');
    if (view.turn !== turn) {
      scrollTo(0, 0);
      document.querySelector<HTMLElement>('.summary, h1')?.focus({ preventScroll: true });
    }
    ({ turn, step } = view);
  }

  history.replaceState(step, '');
  addEventListener('popstate', ({ state }) => {
    if (typeof state === 'string' && !session.view().confirmation) session.goTo(state);
  });
  session.subscribe(update);
  update();
}
