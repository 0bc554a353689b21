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
