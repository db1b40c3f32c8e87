/** Finds an element that the server always renders. */
export function queryElement<Result extends Element = HTMLElement>(
  selector: string,
  parent: ParentNode = document,
): Result {
  const element = parent.querySelector<Result>(selector);
  if (element === null) throw new Error(`No element matches the selector ${selector}`);
  return element;
}
