import { addEventListener as addNetworkListener } from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { maintainConnection } from '../src/api/connectivity';

function startClient() {
  const client = { connect: jest.fn(), disconnect: jest.fn(), status: createStore(() => ({})) };
  maintainConnection(client);
  client.connect.mockClear();
  return client;
}

function setAppState(state: string) {
  AppState.currentState = state;
  jest.mocked(AppState.addEventListener).mock.lastCall[1](state);
}

const changeNetwork = () => jest.mocked(addNetworkListener).mock.lastCall[0]({});

test('the socket closes in the background', () => {
  const client = startClient();
  setAppState('background');
  expect(client.disconnect).toHaveBeenCalled();
});

test('the socket opens in the foreground', () => {
  const client = startClient();
  setAppState('active');
  expect(client.connect).toHaveBeenCalled();
});

test('a network change in the background opens no socket', () => {
  const client = startClient();
  setAppState('background');
  changeNetwork();
  expect(client.connect).not.toHaveBeenCalled();
});
