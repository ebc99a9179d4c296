import interUrl from '@fontsource-variable/inter/files/inter-latin-opsz-normal.woff2';

import type { Scenario } from '../scenario';

// The parts of react-native-web's switch have no stable class. Each selector tests the element's own
// style first: a bare `:has()`, or one on an ancestor, restyles every row of a list for each change.
const SWITCH = "[style*='width: 40px']:has(> [role='switch'])";
const SWITCH_TRACK = "[style*='border-radius: 10px']:has(~ [role='switch'])";
const SWITCH_THUMB = "[style*='width: 20px']:has(+ [role='switch'])";

const PAGE_CSS = `
  body, body * { font-family: Inter, 'Noto Sans CJK JP', 'Hiragino Sans', sans-serif !important; }
  /* A phone cannot scroll to the keyboard's toolbar, which waits below the window. */
  #root { overflow: clip; }
  #root * { letter-spacing: -0.014em; scrollbar-width: none; }
  /* A phone keeps the layout of a covered screen. Without it, a list lays all its rows out again. */
  #root div[style*='display: none'] { display: flex !important; visibility: hidden; }
  input:focus, textarea:focus { outline: none; }
  textarea { field-sizing: content; }
  ${SWITCH} { width: 51px !important; height: 31px !important; }
  ${SWITCH_TRACK} { height: 100%; border-radius: 16px !important; }
  ${SWITCH_THUMB} { width: 27px !important; height: 27px !important;
    margin-inline-start: 2px !important; background: white !important; }
  ${SWITCH_THUMB}:has(+ :checked) { margin-inline-start: -29px !important; }
  dialog { color-scheme: light dark; background: light-dark(#fff, #2b2b2f); width: 270px; padding: 0; border: 0; border-radius: 14px; text-align: center; }
  dialog::backdrop { background: #0006; }
  dialog h2 { margin: 20px 16px 4px; font-size: 17px; font-weight: 600; overflow-wrap: anywhere; }
  dialog p { margin: 0 16px 18px; font-size: 13px; line-height: 18px; }
  dialog button { width: 100%; min-height: 44px; border: 0; border-top: 1px solid #8884; outline: 0;
    background: none; color: light-dark(#2f4b9b, #a3b6ff); font-size: 17px; cursor: pointer; }
  dialog button:focus { font-weight: 600; }
  dialog button.destructive { color: light-dark(#b42318, #ff9288); }
`;

/** Supplies Inter in place of the system font, and styles the browser's controls like a phone's. */
export async function applyPageStyle({ language }: Scenario): Promise<void> {
  document.documentElement.lang = language;
  document.fonts.add(await new FontFace('Inter', `url(${interUrl})`, { weight: '100 900' }).load());
  document.head.append(Object.assign(document.createElement('style'), { textContent: PAGE_CSS }));
}
