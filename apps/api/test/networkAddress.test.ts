import { renderANSI } from 'uqr';
import { directionsForPhones } from '../src/networkAddress';

const on = (address, internal = false, family = 'IPv4') => [{ address, internal, family }];
const laptop = () =>
  ({
    lo: on('127.0.0.1', true),
    docker0: on('172.17.0.1'),
    eth0: on('169.254.3.3'),
    wlan0: [...on('fe80::1', false, 'IPv6'), ...on('192.168.1.20')],
  }) as never;

test('a server open to the network names its Wi-Fi address first, with its QR code', () => {
  expect(directionsForPhones('0.0.0.0', '4000', laptop).slice(0, -1)).toEqual([
    'On a phone on the same network, open http://192.168.1.20:4000 or scan this:',
    renderANSI('http://192.168.1.20:4000', { border: 2 }),
    'Or try http://172.17.0.1:4000',
  ]);
});

test('no address is offered where a phone could not use it', () => {
  expect(directionsForPhones('127.0.0.1', '4000', laptop)).toEqual([]);
  expect(directionsForPhones('::', '4000', () => ({}))).toEqual([
    'This computer is on no network, so no phone can reach it',
  ]);
});
