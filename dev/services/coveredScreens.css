/*
 * A covered screen keeps its layout on a phone. React Navigation's web build sets `display: none` instead, under which
 * FlashList measures rows of height 0 and renders all of them. `visibility` is inherited and would restyle every row.
 */
[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  content-visibility: hidden;
}
