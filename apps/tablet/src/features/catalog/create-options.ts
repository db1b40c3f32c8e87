import type { ChoiceOption } from '../../ui';

export function createOptions<Value>(
  values: readonly Value[],
  getLabel: (value: Value) => string,
): ChoiceOption<Value>[] {
  return values.map((value) => ({ value, label: getLabel(value) }));
}
