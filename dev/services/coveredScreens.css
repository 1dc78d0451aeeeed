/*
 * A covered screen keeps its views and their layout on a phone. React Navigation's web build sets `display: none`
 * instead, under which FlashList measures rows of height 0 and renders all of them.
 */
[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
}
