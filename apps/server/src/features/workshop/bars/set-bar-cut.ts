import { ProblemError } from '@pergola/domain/problems';
import { isBarCut, listDuplicateRecuts, type SawBar } from '@pergola/domain/workshop';
import { sql } from 'kysely';

import { recordHistory } from '../../history/record-history';
import { lockWorkshop, type WorkshopContext } from '../lock-workshop';
import { resolveOverbooking } from '../rack/resolve-overbooking';
import { selectBars, updateBars, withdrawBars } from './bar-rows';
import { reconcileWorkOrders } from './reconcile-work-orders';
import { IS_LIST_OPEN } from './settle-bars';

/** Of two cut bars with the same pieces, the later one holds the scrap. Undoing its tick then loses no piece. */
async function moveBarToEnd({ transaction }: WorkshopContext, barId: string): Promise<void> {
  await sql`update saw_bars set sequence = default where id = ${barId}`.execute(transaction);
}

/** Recut pieces count toward no part's quantity, so reconciliation does not remove their duplicates. */
async function withdrawDuplicateRecuts(context: WorkshopContext, cutRecut: SawBar): Promise<void> {
  const plannedRecuts = await selectBars(context)
    .where('isRecut', '=', true)
    .where('status', '=', 'planned')
    .execute();
  await withdrawBars(context, listDuplicateRecuts(cutRecut, plannedRecuts));
}

/**
 * A device that was offline can report a bar that has since been withdrawn. Its pieces exist, so the report is
 * accepted and the same pieces are removed from the bars that replaced it.
 */
export async function setBarCut(context: WorkshopContext, barId: string, isCut: boolean): Promise<void> {
  await lockWorkshop(context);
  const { isListOpen, ...bar } = await selectBars(context)
    .select(IS_LIST_OPEN.as('isListOpen'))
    .where('id', '=', barId)
    .executeTakeFirstOrThrow(() => new ProblemError('not-found'));
  if (isBarCut(bar) === isCut) return;
  if (bar.status === 'settled') throw new ProblemError('bar-settled');

  const uncutStatus = isListOpen ? 'planned' : 'withdrawn';
  // Reconciliation decides anew whether the pieces of a bar that turns out to be uncut are needed.
  const pieces = bar.pieces.map((piece) => ({ ...piece, isScrap: false }));
  await updateBars(context, [{ ...bar, pieces, status: isCut ? 'cut' : uncutStatus }]);
  if (bar.status === 'withdrawn') await moveBarToEnd(context, barId);
  if (bar.status === 'withdrawn' && bar.isRecut) await withdrawDuplicateRecuts(context, bar);

  if (bar.status === 'withdrawn' || !isCut) {
    await reconcileWorkOrders(
      context,
      pieces.map((piece) => piece.workOrderNumber),
    );
    // A withdrawn bar's rack item may have been reserved again before the bar was reported as cut.
    if (bar.rackItemId !== null) await resolveOverbooking(context, bar.rackItemId);
  }
  await recordHistory(context, { action: isCut ? 'bar.cut' : 'bar.reset', details: { barId } });
}
