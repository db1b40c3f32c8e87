import { randomUUID } from 'node:crypto';

import type { ApiClient } from '@pergola/api';
import { catalogRoutes } from '@pergola/api/routes/catalog';
import { projectRoutes } from '@pergola/api/routes/projects';
import { workshopRoutes } from '@pergola/api/routes/workshop';
import type { Project } from '@pergola/domain/projects';
import type { WorkOrder } from '@pergola/domain/workshop';
import { completeDesign, type Design } from '@pergola/engine';
import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';

import { seedSale } from './seed-quotes';
import { planBatch, releaseProject, setBarsCut } from './workshop-steps';

interface DemoJob extends Pick<Project, 'name' | 'customerName' | 'siteAddress'> {
  design: Partial<Design>;
  daysUntilDue: number;
  progress: 'done' | 'in-batch' | 'released';
}

// The customers and their addresses are invented. The jobs share a colour, so that a batch saves bars.
const DEMO_JOBS: DemoJob[] = [
  {
    name: 'פרגולה לדק',
    customerName: 'משפחת אוחיון',
    siteAddress: 'השקמה 6, פרדסיה',
    design: { widthMm: 4400, depthMm: 3100 },
    daysUntilDue: -6,
    progress: 'done',
  },
  {
    name: 'מרפסת סלון',
    customerName: 'יעל ורון ברק',
    siteAddress: 'הארז 11, נתניה',
    design: { widthMm: 3700, depthMm: 2200 },
    daysUntilDue: 3,
    progress: 'in-batch',
  },
  {
    name: 'פינת אוכל בחצר',
    customerName: 'משפחת מזרחי',
    siteAddress: 'הדס 17, צורן',
    design: { widthMm: 4600, depthMm: 3400, postCount: 3 },
    daysUntilDue: 5,
    progress: 'in-batch',
  },
  {
    name: 'כניסה ליחידת דיור',
    customerName: 'גלית שמעוני',
    siteAddress: 'הבנים 4, כפר סבא',
    design: { widthMm: 2600, depthMm: 1900 },
    daysUntilDue: 9,
    progress: 'released',
  },
  {
    name: 'גג פנטהאוז',
    customerName: 'דניאל רוזן',
    siteAddress: 'ויצמן 52, רעננה',
    design: { widthMm: 4000, depthMm: 3300 },
    daysUntilDue: 12,
    progress: 'released',
  },
];

function getDateAfterDays(dayCount: number): string {
  return formatISO(addDays(new Date(), dayCount), { representation: 'date' });
}

async function scheduleJob(api: ApiClient, projectId: string, daysUntilDue: number): Promise<void> {
  await api.call(workshopRoutes.setJobDates, {
    params: { id: projectId },
    body: { dueOn: getDateAfterDays(daysUntilDue), installationOn: getDateAfterDays(daysUntilDue + 2) },
  });
}

async function seedJob(
  api: ApiClient,
  { design, daysUntilDue, progress, ...details }: DemoJob,
): Promise<WorkOrder> {
  const id = randomUUID();
  const designs = [completeDesign({ ...design, id: randomUUID() }, await api.call(catalogRoutes.getCatalog))];
  await api.call(projectRoutes.createProject, { body: { ...details, id, designs } });
  await seedSale(api, id, {
    daysAgo: 0,
    options: [{}],
    answer: 'accepted',
    paidPct: progress === 'done' ? 100 : 50,
  });
  await scheduleJob(api, id, daysUntilDue);
  return releaseProject(api, id);
}

/** Adds a job at every stage, a rack of offcuts and a batch that is half cut. `api` is the owner's. */
export async function seedWorkshop(api: ApiClient): Promise<void> {
  const { jobs: approvedJobs } = await api.call(workshopRoutes.getBoard);
  for (const [index, job] of approvedJobs.entries()) await scheduleJob(api, job.projectId, 14 + 5 * index);

  const batchedWorkOrders: WorkOrder[] = [];
  for (const job of DEMO_JOBS) {
    const workOrder = await seedJob(api, job);
    if (job.progress === 'in-batch') batchedWorkOrders.push(workOrder);
    if (job.progress === 'done')
      await api.call(workshopRoutes.finishWorkOrder, { params: { id: workOrder.id }, body: { revision: 1 } });
  }
  const { bars } = await planBatch(api, batchedWorkOrders);
  await setBarsCut(api, bars.slice(0, bars.length / 2));
}
