/* The provider's card comes first in a single column, and heads the side column here. */
@media (min-width: 1001px) {
  .appointment-columns {
    grid-template-rows: auto 1fr;
  }

  .appointment-columns__main {
    grid-area: 1 / 1 / span 2;
  }
}
