/* Navy around white, so that one of them shows on any ground. Inside, so that no list clips it. */
[tabindex='0']:not([role='grid']):focus-visible {
  outline: 2px solid #ffffff !important;
  outline-offset: -5px;
  box-shadow: inset 0 0 0 4px #00263d !important;
}

/* A landmark takes the focus only as a place for Tab to start from. */
[tabindex='-1']:focus {
  outline: none;
}

/* Paper disables a chip or a cell that has no action of its own, even inside a control that has. */
[aria-disabled='true']:not([role]) {
  cursor: inherit;
}
