html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #000;
  color-scheme: dark;
}

#root {
  display: flex;
}

/* Phones draw no permanent scroll bars, and break Korean lines between words. */
* {
  scrollbar-width: none;
  word-break: keep-all;
}

.workbench {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 48px;
  background: #24252b;
  color: #fff;
  font: 15px 'Nunito-Regular';
}

.workbench iframe {
  width: 390px;
  height: min(844px, 100vh - 72px);
  padding: 16px 6px;
  border: 0;
  border-radius: 36px;
  background: #000;
}

.workbench aside,
.workbench label {
  display: grid;
  gap: 4px;
}

.workbench aside {
  width: 240px;
  gap: 14px;
}

.workbench :is(button, input, select) {
  padding: 8px;
  font: inherit;
}

/*
 * On a phone a covered screen keeps its size and is not drawn. In a browser the
 * stack collapses it, and a list whose rows measure zero would render all of
 * them; `content-visibility` has the same effect. The tab navigator draws it
 * behind the current tab.
 */
[aria-hidden='true'][style*='display: none'],
[style*='z-index: -1'] {
  display: flex !important;
  transform: translateX(-10000px);
}
