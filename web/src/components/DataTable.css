.table {
  width: 100%;
  border-spacing: 0;
  table-layout: fixed;
}

.table th,
.table td {
  padding: 8px 10px;
  text-align: left;
}

.table :is(th, td):first-child {
  padding-left: 16px;
}

.table :is(th, td):last-child {
  padding-right: 16px;
}

.table th {
  position: sticky;
  top: 0;
  z-index: 1;
  border-bottom: 1px solid var(--border);
  background: var(--surface);
  color: var(--textSecondary);
  font-size: 0.75rem;
  font-weight: 500;
}

.table tbody tr + tr {
  box-shadow: inset 0 1px var(--border);
}

.table tr:not(.table__group) td {
  height: 52px;
}

.table .table__end {
  text-align: right;
}

.table__end .row {
  justify-content: flex-end;
}

/* The cell spans only columns that are always shown, so the band is drawn apart from it. */
.table__group td::before {
  position: absolute;
  inset: 1px 0 0;
  z-index: -1;
  background: var(--background);
  content: '';
}

.table__group {
  position: relative;
  isolation: isolate;
  font-size: 0.8125rem;
  font-weight: 600;
  white-space: nowrap;
}

.table tr:has(.row-link):hover {
  background: var(--hover);
  cursor: pointer;
}

.table tr:has(.row-link:focus-visible) {
  background: var(--hover);
  outline: 2px solid var(--primary);
  outline-offset: -2px;
}

.row-link {
  color: inherit;
  font-weight: 600;
  outline: none;
  scroll-margin: 80px;
}

.row-link:hover {
  text-decoration: none;
}

.table__footer {
  padding: 10px;
  border-top: 1px solid var(--border);
  text-align: center;
}

@media (max-width: 1180px) {
  .table__optional {
    display: none;
  }
}
