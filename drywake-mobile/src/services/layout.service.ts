import type { Layout, MetricKey } from 'drywake-core';
import type { Stores } from '../stores';
import { chosenLayout } from '../stores/layoutStore';

/** Puts a metric at `index`. If it is on another tile already, the two change places. */
export function withTile(
  tiles: readonly MetricKey[],
  index: number,
  metric: MetricKey,
): MetricKey[] {
  return tiles.map((tile, at) => (at === index ? metric : tile === metric ? tiles[index]! : tile));
}

export class LayoutService {
  constructor(private readonly store: Stores['layouts']) {}

  choose(chosenId: string): void {
    this.store.setState({ chosenId });
  }

  save(layout: Layout): void {
    const { all } = this.store.getState();
    const isNew = all.every(({ id }) => id !== layout.id);
    this.store.setState({
      all: isNew ? [...all, layout] : all.map((each) => (each.id === layout.id ? layout : each)),
    });
  }

  setTile(index: number, metric: MetricKey): void {
    const layout = chosenLayout(this.store.getState());
    this.save({ ...layout, tiles: withTile(layout.tiles, index, metric) });
  }

  /** The last layout stays. */
  remove(id: string): void {
    const all = this.store.getState().all.filter((layout) => layout.id !== id);
    if (all.length > 0) this.store.setState({ all });
  }
}
