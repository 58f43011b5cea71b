import {readFileSync} from 'node:fs';
import path from 'node:path';
import {runCommand} from '../../benchmarks/harness/report';
import {solveLine} from './solveLine';

runCommand(() => {
  const filePath = process.argv[2];
  if (!filePath) {
    throw new Error('Usage: npm run -s solve -- FILE');
  }
  const absolutePath = path.resolve(process.env.INIT_CWD ?? '', filePath);
  const text = readFileSync(absolutePath, 'utf8');
  if (text.trim() === '') {
    throw new Error(`${filePath} has no positions`);
  }
  text.split(/\r\n|\r|\n/).forEach((line, index) => {
    if (line.trim() !== '') {
      console.log(JSON.stringify(solveLine(line, index + 1)));
    }
  });
});
