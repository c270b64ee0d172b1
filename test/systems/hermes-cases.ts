/** Runs on Hermes, and prints what each case gave. */
import { answerCases } from '../../core/test/cases/answers';
import { conditionCases } from '../../core/test/cases/conditions';

declare function print(line: string): void;

print(JSON.stringify([...answerCases, ...conditionCases].map(({ run }) => run())));
