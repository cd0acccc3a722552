/* The library's buttons are too small for a thumb. */
.maplibregl-map .maplibregl-ctrl-group button {
  width: 44px;
  height: 44px;
}
