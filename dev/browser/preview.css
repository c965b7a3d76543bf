/*
 * On a phone a covered screen keeps its layout. The web stack sets `display: none`, so a covered
 * FlashList would measure every row as 0 high and load all of its pages.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
