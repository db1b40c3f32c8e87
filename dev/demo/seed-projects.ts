import { randomUUID } from 'node:crypto';

import type { ApiClient } from '@pergola/api';
import { catalogRoutes } from '@pergola/api/routes/catalog';
import { projectRoutes } from '@pergola/api/routes/projects';
import type { Project } from '@pergola/domain/projects';
import { completeDesign, type Design } from '@pergola/engine';

interface DemoProject extends Pick<Project, 'name' | 'customerName' | 'siteAddress'> {
  designs: Partial<Design>[];
}

// The customers and their addresses are invented.
const DEMO_PROJECTS: DemoProject[] = [
  {
    name: 'פרגולה לגינה',
    customerName: 'משפחת כהן',
    siteAddress: 'הזית 14, אבן יהודה',
    designs: [{ widthMm: 4000, depthMm: 3000 }],
  },
  {
    name: 'קירוי חניה',
    customerName: 'אבי פרץ',
    siteAddress: 'הרימון 3, כפר יונה',
    designs: [
      {
        widthMm: 5000,
        depthMm: 3000,
        mount: 'freestanding',
        postCount: 6,
        roofType: 'solid',
        colorCode: 'RAL 9006',
      },
    ],
  },
  {
    name: 'מרפסת שמש, קומה 6',
    customerName: 'מיכל ועומר אזולאי',
    siteAddress: 'שדרות הים 27, נתניה',
    designs: [{ widthMm: 4200, depthMm: 2500, heightMm: 2700, wallEdges: [0, 1, 3], colorCode: 'RAL 1013' }],
  },
  {
    name: 'חזית בית קפה',
    customerName: 'קפה הפינה הירוקה',
    siteAddress: 'המייסדים 41, זכרון יעקב',
    designs: [
      {
        widthMm: 9000,
        depthMm: 4000,
        heightMm: 2900,
        hasJoints: true,
        postCount: 4,
        colorCode: 'RAL 6005',
        extras: { led: 'dividers', hasGutter: false, screens: [] },
      },
    ],
  },
  {
    name: 'רפפות ליד הבריכה',
    customerName: 'תמר ואיתי פרידמן',
    siteAddress: 'הדקל 8, קיסריה',
    designs: [
      {
        widthMm: 8000,
        depthMm: 5000,
        heightMm: 2800,
        mount: 'freestanding',
        roofType: 'louvers',
        hasJoints: true,
        postCount: 6,
        colorCode: 'RAL 7016',
        extras: { led: 'perimeter', hasGutter: false, screens: [] },
      },
    ],
  },
  {
    name: 'חצר אחורית בטרפז',
    customerName: 'סמיר חורי',
    siteAddress: 'הגפן 19, חיפה',
    designs: [
      {
        widthMm: 6000,
        depthMm: 3000,
        outline: { shape: 'trapezoid', rightDepthMm: 4000 },
        hasJoints: true,
        postCount: 3,
        colorCode: 'RAL 7039',
      },
    ],
  },
  {
    name: 'פינת ישיבה דמוית עץ',
    customerName: 'רותי ביטון',
    siteAddress: 'הכלנית 5, תל מונד',
    designs: [
      {
        widthMm: 6000,
        depthMm: 4000,
        outline: { shape: 'l', notchCorner: 'front-right', notchWidthMm: 2400, notchDepthMm: 1500 },
        finish: 'woodgrain',
        colorCode: 'teak',
      },
    ],
  },
  {
    name: 'מטבח חוץ עם סנטף',
    customerName: 'ליאור דהן',
    siteAddress: 'האלון 22, חדרה',
    designs: [
      {
        widthMm: 3800,
        depthMm: 3200,
        hasSheetOverSlats: true,
        colorCode: 'RAL 9005',
        extras: { led: 'none', hasGutter: true, screens: [] },
      },
    ],
  },
  {
    name: 'Roof terrace',
    customerName: 'Sarah and David Miller',
    siteAddress: '12 HaShaked St, Ra’anana',
    designs: [
      {
        widthMm: 5400,
        depthMm: 3600,
        postCount: 3,
        colorCode: 'RAL 7016',
        roofCoating: { finish: 'woodgrain', colorCode: 'oak' },
        extras: { led: 'none', hasGutter: false, screens: [{ edgeIndex: 1, kind: 'zip-screen' }] },
      },
    ],
  },
  {
    name: 'פרגולה תלויה בכניסה',
    customerName: 'אלנה ובוריס לוין',
    siteAddress: 'הברוש 30, אור עקיבא',
    designs: [
      {
        widthMm: 3200,
        depthMm: 1600,
        hasTieRods: true,
        postCount: 0,
        wallMaterial: 'stone-cladding',
        colorCode: 'RAL 8017',
      },
    ],
  },
  {
    name: 'דירת גן',
    customerName: 'נועה גבאי',
    siteAddress: 'הנרקיס 9, הוד השרון',
    designs: [
      {
        outline: { shape: 'quadrilateral', rightDepthMm: 3150, frontWidthMm: 4250, diagonalMm: 5200 },
        slatGapMm: 50,
      },
    ],
  },
  {
    name: 'וילה: סלון ומרפסת הורים',
    customerName: 'משפחת שגיא',
    siteAddress: 'התמר 2, קדימה',
    designs: [
      { name: 'יציאה מהסלון', widthMm: 5800, depthMm: 3500, postCount: 3, colorCode: 'RAL 5011' },
      { name: 'מרפסת הורים', widthMm: 3000, depthMm: 2200, colorCode: 'RAL 5011' },
    ],
  },
];

/** Creates a dozen drafts that can all be quoted, and returns them oldest first. */
export async function seedProjects(api: ApiClient): Promise<Project[]> {
  const catalog = await api.call(catalogRoutes.getCatalog);
  const projects: Project[] = [];
  for (const [index, project] of DEMO_PROJECTS.entries()) {
    const designs = project.designs.map((design) => completeDesign({ ...design, id: randomUUID() }, catalog));
    const customerPhone = `050-00000${index + 10}`;
    projects.push(
      await api.call(projectRoutes.createProject, {
        body: { ...project, id: randomUUID(), customerPhone, designs },
      }),
    );
  }
  return projects;
}
