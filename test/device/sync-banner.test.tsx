import { projectRoutes } from '@pergola/api/routes/projects';
import { ProblemError } from '@pergola/domain/problems';
import { screen } from '@testing-library/react-native';

import { handle } from '../../dev/in-memory-api';
import { createTestDevice } from './test-device';

test("the banner says that projects may be out of date while fetching others' changes fails", async () => {
  const failPull = handle(projectRoutes.listProjectChanges, () => {
    throw new ProblemError('internal-error');
  });
  const device = await createTestDevice({ handlers: [failPull] });

  await device.launchApp();

  expect(await screen.findByTestId('sync-banner')).toHaveTextContent(/Projects may be out of date/);
});
