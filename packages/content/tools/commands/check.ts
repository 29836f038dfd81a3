import { checkRules } from '../checks';
import { checkSchemas } from '../checks/schemas';
import { readContent } from '../content';
import { formatFault } from '../faults';
import { formatFigures } from '../figures';

const content = readContent();
const schemaFaults = checkSchemas(content);
const matchesSchemas = schemaFaults.length === 0;
const faults = matchesSchemas ? checkRules(content) : schemaFaults;

for (const fault of faults) console.error(formatFault(fault));
console.log(
  faults.length === 0 ? 'Content check passed.' : `Content check failed. Faults: ${faults.length}`,
);
if (matchesSchemas) console.log(`\n${formatFigures(content).join('\n')}`);
process.exitCode = faults.length === 0 ? 0 : 1;
