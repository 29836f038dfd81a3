import { screen } from '@testing-library/react-native';
import { pressControl } from './renderApp';

export async function openGame(title) {
  await pressControl(/^Games, /);
  await pressControl(new RegExp(`^${title}, `));
}

export async function startGame(title) {
  await openGame(title);
  await pressControl('Start');
}

export function getShownStatement(app) {
  const { statements } = app.services.content.loadGames();
  const [heading] = screen.getAllByRole('heading').slice(-1);
  return statements.find(({ statement }) => statement === heading.props.children);
}

export async function answerStatement(app, isCorrect) {
  const statement = getShownStatement(app);
  await pressControl(statement.isTrue === isCorrect ? 'True' : 'False');
  return statement;
}
