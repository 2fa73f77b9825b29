import type { Drawing, Stroke } from '../api/schema';
import { getPage, type Whiteboard } from './operations';
import { type Edit, listPageEdits } from './pageEdits';

const MAX_UNDO_STEP_COUNT = 200;

interface PageHistory {
  past: Drawing[];
  future: Drawing[];
}

/** Edits the current page, and keeps an undo history for each page. */
export class PageEditor {
  private readonly historyByPageIndex = new Map<number, PageHistory>();

  constructor(
    private readonly getWhiteboard: () => Whiteboard,
    private readonly submitEdit: (edit: Edit) => void,
  ) {}

  getCurrentPage(): Drawing {
    return getPage(this.getWhiteboard());
  }

  canUndo(): boolean {
    return this.getHistory().past.length > 0;
  }

  canRedo(): boolean {
    return this.getHistory().future.length > 0;
  }

  /** Applies `changes` as a new undo step. */
  changePage(changes: Partial<Drawing>): void {
    const history = this.getHistory();
    history.past = [...history.past, this.getCurrentPage()].slice(
      -MAX_UNDO_STEP_COUNT,
    );
    history.future = [];
    this.amendPage(changes);
  }

  /** Applies `changes` as part of the latest undo step. */
  amendPage(changes: Partial<Drawing>): void {
    const page = this.getCurrentPage();
    const edits = listPageEdits(this.getWhiteboard().currentPage, page, {
      ...page,
      ...changes,
    });
    edits.forEach(edit => this.submitEdit(edit));
  }

  addStroke(stroke: Stroke): void {
    this.changePage({ strokes: [...this.getCurrentPage().strokes, stroke] });
  }

  undoChange(): void {
    const { past, future } = this.getHistory();
    this.restorePage(past, future);
  }

  redoChange(): void {
    const { past, future } = this.getHistory();
    this.restorePage(future, past);
  }

  private restorePage(source: Drawing[], destination: Drawing[]): void {
    const page = source.pop();
    if (page) {
      destination.push(this.getCurrentPage());
      this.amendPage(page);
    }
  }

  private getHistory(): PageHistory {
    const pageIndex = this.getWhiteboard().currentPage;
    const history = this.historyByPageIndex.get(pageIndex) ?? {
      past: [],
      future: [],
    };
    this.historyByPageIndex.set(pageIndex, history);
    return history;
  }
}
