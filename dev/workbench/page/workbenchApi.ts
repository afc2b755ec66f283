/** Sends a GET, or a POST when `body` is given, to the workbench's server. */
export async function callWorkbench<Result>(path: string, body?: object): Promise<Result> {
  const post = {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  };
  const response = await fetch(`/workbench${path}`, body && post);
  return (await response.json()) as Result;
}
