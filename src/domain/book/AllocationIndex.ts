import { obtain } from '../lists';
import type { GoodsReceipt } from '../records/schema';
import { foldText } from '../text';
import { type Line, recordOf } from './lines';

const goodsOf = (line: Line) => recordOf(line) as GoodsReceipt;
const keyOf = (line: Line) => foldText(goodsOf(line).allocationNo);

/** Finds goods by allocation number, however it is typed. Numbers are read on the first search. */
export class AllocationIndex {
  private readonly unread: Line[] = [];
  private readonly byKey = new Map<string, Line[]>();

  add(line: Line): void {
    this.unread.push(line);
  }

  find(allocationNo: string): GoodsReceipt[] {
    for (const line of this.unread.splice(0)) obtain(this.byKey, keyOf(line), () => []).push(line);
    const key = foldText(allocationNo);
    // A line stays listed under a number that an edit or a delete has since taken from it.
    return (this.byKey.get(key) ?? [])
      .filter((line) => line.countsOn && keyOf(line) === key)
      .map(goodsOf);
  }
}
