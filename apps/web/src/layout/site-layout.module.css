/* A narrow viewport with a large font size fits only the logo. */
@media (width < 20em) {
  .appName {
    display: none;
  }
}
