import { createStore } from 'zustand/vanilla';

/** The height of a row without notes or photos, including its leg. */
const ESTIMATED_ROW_HEIGHT = 96;
/** Rows within this distance of the viewport count as visible, so that they are ready when they scroll in. */
const OVERSCAN_DISTANCE = 400;
const INITIAL_VIEWPORT_HEIGHT = 800;

interface RowBounds {
  id: string;
  index: number;
  top: number;
  bottom: number;
}

/**
 * Tracks which rows of the timeline are visible, and keeps them stationary when rows above them change. The sortable
 * list positions its rows absolutely, which rules out list virtualization and the platform's scroll anchoring.
 */
export class TimelineViewport {
  readonly store = createStore(() => ({ firstIndex: 0, lastIndex: -1, isDragging: false }));
  private readonly heightByRowId = new Map<string, number>();
  private headerHeight = 0;
  private viewportHeight = INITIAL_VIEWPORT_HEIGHT;
  private contentHeight = 0;
  private scrollOffset = 0;
  /** True while the content is too short to scroll to `scrollOffset`, because its layout lags behind `rowIds`. */
  private isScrollPending = false;
  private scrollView?: (offset: number) => void;
  private pendingRowId?: string;

  constructor(private rowIds: string[]) {
    this.updateVisibleRange();
  }

  /** Connects a newly mounted scroll view, which then returns to the last offset. Returns a function that disconnects it. */
  attachScrollView(scrollView: (offset: number) => void): () => void {
    this.scrollView = scrollView;
    this.isScrollPending = this.scrollOffset > 0;
    return () => {
      this.scrollView = undefined;
      this.contentHeight = 0;
    };
  }

  getRowHeight(rowId: string): number {
    return this.heightByRowId.get(rowId) ?? ESTIMATED_ROW_HEIGHT;
  }

  setScrollOffset(offset: number): void {
    const isClamped = offset >= this.contentHeight - this.viewportHeight - 1;
    if (this.isScrollPending && isClamped) return;
    this.isScrollPending = false;
    this.scrollOffset = offset;
    this.updateVisibleRange();
  }

  setViewportHeight(height: number): void {
    this.viewportHeight = height;
    this.updateVisibleRange();
  }

  setContentHeight(height: number): void {
    this.contentHeight = height;
    if (this.isScrollPending) this.scrollToOffset(this.scrollOffset);
  }

  setHeaderHeight(height: number): void {
    if (height > 0) this.applyLayoutChange(() => (this.headerHeight = height));
  }

  setRowHeight(rowId: string, height: number): void {
    // Browsers report a height of 0 while another screen covers this one.
    if (height > 0 && height !== this.getRowHeight(rowId))
      this.applyLayoutChange(() => this.heightByRowId.set(rowId, height));
  }

  setRowIds(rowIds: string[]): void {
    this.applyLayoutChange(() => (this.rowIds = rowIds));
    if (this.pendingRowId) this.scrollToRow(this.pendingRowId);
  }

  startDrag(): void {
    this.store.setState({ isDragging: true });
  }

  /** `rowIds` is already on screen in this order, so no offset is corrected. */
  finishDrag(rowIds: string[] = this.rowIds): void {
    this.setRowIds(rowIds);
    this.store.setState({ isDragging: false });
  }

  /** Scrolls the row into view, now or once `setRowIds` includes it. */
  scrollToRow(rowId: string): void {
    const row = this.computeRowBounds().find(({ id }) => id === rowId);
    this.pendingRowId = row ? undefined : rowId;
    if (!row) return;
    this.scrollToOffset(Math.min(row.top, Math.max(this.scrollOffset, row.bottom - this.viewportHeight)));
    this.updateVisibleRange();
  }

  private scrollToOffset(offset: number): void {
    this.scrollOffset = Math.max(0, offset);
    this.isScrollPending = this.scrollOffset > Math.max(0, this.contentHeight - this.viewportHeight);
    this.scrollView?.(this.scrollOffset);
  }

  private computeRowBounds(): RowBounds[] {
    let bottom = this.headerHeight;
    return this.rowIds.map((id, index) => {
      const top = bottom;
      bottom += this.getRowHeight(id);
      return { id, index, top, bottom };
    });
  }

  private findVisibleRows(margin: number): RowBounds[] {
    const [start, end] = [this.scrollOffset - margin, this.scrollOffset + this.viewportHeight + margin];
    return this.computeRowBounds().filter(({ top, bottom }) => bottom > start && top < end);
  }

  private applyLayoutChange(mutateLayout: () => unknown): void {
    const previousRows = this.scrollOffset > 0 && !this.store.getState().isDragging ? this.findVisibleRows(0) : [];
    const previousRowIds = this.rowIds;
    mutateLayout();
    const topByRowId = new Map(this.computeRowBounds().map(({ id, top }) => [id, top]));
    const shifts = previousRows.filter(({ id }) => topByRowId.has(id)).map(({ id, top }) => topByRowId.get(id)! - top);
    // After a reordering, the median ignores a visible row that has itself moved away.
    const shift =
      this.rowIds === previousRowIds ? shifts[0] : shifts.sort((first, second) => first - second)[shifts.length >> 1];
    if (shift) this.scrollToOffset(this.scrollOffset + shift);
    this.updateVisibleRange();
  }

  private updateVisibleRange(): void {
    const rows = this.findVisibleRows(OVERSCAN_DISTANCE);
    const [firstIndex, lastIndex] = [rows[0]?.index ?? 0, rows.at(-1)?.index ?? -1];
    const range = this.store.getState();
    if (range.firstIndex !== firstIndex || range.lastIndex !== lastIndex)
      this.store.setState({ firstIndex, lastIndex });
  }
}
