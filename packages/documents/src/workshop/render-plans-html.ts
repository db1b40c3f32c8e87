import type { ProjectContent } from '@pergola/domain/projects';
import type { AssembledProject, Design } from '@pergola/engine';
import { formatDateTime, getPergolaName, type Language } from '@pergola/locale';

import type { BarGroup } from '../bars';
import { joinDetails, layOutHeading, layOutTable, PAGE_BREAK } from '../page';
import { layOutCutList } from './lay-out-cut-list';
import { layOutViews } from './lay-out-views';
import { createHardwareTable, createPartTable } from './part-tables';
import { renderWorkshopDocument, type WorkshopHeader } from './render-workshop-document';
import { workshopTexts } from './texts';

export interface PlansContent extends Pick<AssembledProject, 'assemblies' | 'quantities'> {
  cutList: BarGroup[];
  designs: Design[];
}

/** Everything that a job is built from: drawings, jig sheets, parts, hardware and bars. It holds no price. */
export function renderPlansHtml(header: WorkshopHeader, content: PlansContent): string {
  const { language } = header;
  const { designs, assemblies } = content;
  const t = workshopTexts[language];
  const pergolas = assemblies.map((assembly) => ({
    assembly,
    name: designs.length > 1 ? getPergolaName(designs, assembly.designId, language) : null,
  }));
  return renderWorkshopDocument(header, [
    ...pergolas.flatMap(({ assembly, name }) => [...layOutViews(assembly, name, language), PAGE_BREAK]),
    ...pergolas.flatMap(({ assembly, name }) => [
      ...layOutHeading(joinDetails([t('parts'), name]), t('partsNote')),
      ...layOutTable(createPartTable(assembly.parts, language)),
    ]),
    ...layOutHeading(t('hardware')),
    ...layOutTable(createHardwareTable(content.quantities, language)),
    PAGE_BREAK,
    ...layOutCutList({ groups: content.cutList, parts: assemblies.flatMap(({ parts }) => parts) }, language),
  ]);
}

export interface ProjectPlans {
  project: ProjectContent;
  assembledProject: AssembledProject;
  company: { name: string; timeZone: string };
  language: Language;
  now: Date;
}

/** The plans of a live project. They are never released: the workshop cuts from a work order's frozen copy. */
export function renderProjectPlansHtml(plans: ProjectPlans): string {
  const { project, assembledProject, company, language, now } = plans;
  const t = workshopTexts[language];
  const facts = [
    { label: t('customer'), value: project.customerName },
    { label: t('site'), value: project.siteAddress },
    { label: t('printedAt'), value: formatDateTime(now.toISOString(), language, company.timeZone) },
    { label: t('engineVersion'), value: assembledProject.calcVersion },
  ];
  return renderPlansHtml(
    {
      language,
      companyName: company.name,
      title: t('plansTitle'),
      subject: project.name,
      facts,
      isReleased: false,
    },
    { ...assembledProject, designs: project.designs },
  );
}
