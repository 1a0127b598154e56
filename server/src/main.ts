import { runCommand } from './cli/program';
import { terminal } from './cli/terminal';

process.exitCode = await runCommand(process.argv.slice(2), terminal());
