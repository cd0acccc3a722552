/* The library's buttons are too small for a thumb. */
.maplibregl-map .maplibregl-ctrl-group button {
  width: 44px;
  height: 44px;
}

@media (prefers-color-scheme: dark) {
  .maplibregl-map .maplibregl-ctrl-group,
  .maplibregl-map .maplibregl-ctrl-scale {
    filter: invert(0.88);
  }
}
