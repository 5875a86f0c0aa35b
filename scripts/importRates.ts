import { ImportError } from './rates/importError';
import { runImport } from './rates/runImport';

runImport(process.argv.slice(2), process.env, console).catch((error: unknown) => {
  console.error(
    error instanceof ImportError
      ? `${error.message}\nNothing was loaded.`
      : `${String(error)}\nThe load did not finish. Callers still see a whole table. Run it again.`
  );
  process.exitCode = 1;
});
