/**
 * npm passes SIGTERM to the shell that it runs a script in, and that shell may die without passing it on.
 * Left alone, the script would go on holding the port and the database.
 */
export function endWithParent() {
  if (!process.env.npm_lifecycle_event) return;

  const parent = process.ppid;
  const watch = setInterval(() => {
    if (process.ppid === parent) return;

    clearInterval(watch);
    process.kill(process.pid, 'SIGTERM');
  }, 200).unref();
}
