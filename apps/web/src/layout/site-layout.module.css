/* A phone with large text has room for the logo alone. */
@media (width < 20em) {
  .appName {
    display: none;
  }
}
