import {readLines} from '../../benchmarks/harness/jsonLines';
import {runCommand} from '../../benchmarks/harness/report';
import {solveLine} from './solveLine';

runCommand(() => {
  const filePath = process.argv[2];
  if (!filePath) {
    throw new Error('Usage: npm run -s solve -- FILE');
  }
  readLines(filePath).forEach((line, index) => {
    if (line.trim() !== '') {
      console.log(JSON.stringify(solveLine(line, index + 1)));
    }
  });
});
