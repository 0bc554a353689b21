:root {
  color-scheme: light dark;
  background: light-dark(#ffffff, #09090b);
}

.preview-marker {
  /* Marker text sets allowFontScaling to false. */
  --text-scale: 1;
  padding: 0;
  border: 0;
  border-radius: 50%;
  background: none;
}

button.preview-marker {
  cursor: pointer;
}

/*
 * A phone keeps the layout of a covered screen. The web navigator sets `display: none` instead,
 * under which FlashList measures every row as 0 px high and mounts them all.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
