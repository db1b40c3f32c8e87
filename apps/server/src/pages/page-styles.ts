import { trustMarkup } from '@pergola/documents/html';

/** The app's light theme, for the public pages. */
export const PAGE_STYLES = trustMarkup(`
@font-face { font-family: Heebo; font-weight: 400; font-display: swap; src: url(/page-fonts/400Regular) }
@font-face { font-family: Heebo; font-weight: 700; font-display: swap; src: url(/page-fonts/700Bold) }
:root {
  --background: #F6F3EC; --surface: #FFFDF9; --text: #22282D; --text-muted: #565E65; --rule: #D9D3C5;
  --border: #85898C; --accent: #AE4017; --brand: #DD6A3A; --danger: #B0202E; --danger-soft: #FBE4E3;
}
* { box-sizing: border-box; margin: 0 }
body { background: var(--background); color: var(--text); font: 16px/1.45 Heebo, system-ui, sans-serif; overflow-wrap: anywhere }
:focus-visible { outline: 2px solid var(--brand); outline-offset: 1px }
header { display: flex; align-items: center; gap: 12px; padding: 8px 16px; background: var(--text); color: var(--background) }
header strong { flex: 1; font-size: 17px }
header a { padding: 11px 8px; color: inherit }
main, form { display: grid; gap: 16px }
main { width: min(460px, 100% - 24px); margin: clamp(12px, 8vh, 72px) auto; padding: 24px; background: var(--surface); border: 1px solid var(--rule); border-radius: 10px }
h1 { font-size: 22px; line-height: 30px }
.field { display: grid; gap: 4px }
label, small { color: var(--text-muted); font-size: 14px }
input { width: 100%; min-height: 46px; padding: 0 12px; border: 1px solid var(--border); border-radius: 6px; background: var(--surface); color: inherit; font: inherit; text-align: left }
html[dir=rtl] input { text-align: right }
input[readonly] { border-color: var(--rule); background: var(--background) }
input[aria-invalid=true] { border-color: var(--danger) }
input[aria-invalid=true] + small { color: var(--danger) }
.alert { padding: 12px; border-radius: 6px; background: var(--danger-soft) }
.button { padding: 12px 16px; border: 0; border-radius: 6px; background: var(--accent); color: #FFFFFF; font: inherit; font-weight: 700; text-align: center; text-decoration: none; cursor: pointer }
.button:active { opacity: 0.7 }
.button.destructive { background: var(--danger) }
`);
