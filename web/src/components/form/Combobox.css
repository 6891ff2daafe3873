.combobox__list {
  right: 0;
  left: 0;
}

/* A dialog clips an overlay, so the list takes its place in the flow there. */
.dialog .combobox__list {
  position: static;
  margin-top: 4px;
  box-shadow: none;
}
