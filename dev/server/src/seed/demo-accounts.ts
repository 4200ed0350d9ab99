export const DEMO_ACCOUNTS = {
  referee: { email: 'referee@demo.example', displayName: 'Marta Gil' },
  fan: { email: 'fan@demo.example', displayName: 'Lucía Navarro' },
  captain: { email: 'captain@demo.example', displayName: 'Diego Salas' },
  player: { email: 'player@demo.example', displayName: 'Álex Romero' },
  organizer: { email: 'organizer@demo.example', displayName: 'Olga Prado' },
  newcomer: { email: 'newcomer@demo.example', displayName: 'Nico Vargas' },
};
export type DemoRole = keyof typeof DEMO_ACCOUNTS;

export const OTHER_REFEREES = [
  { email: 'luis.vega@demo.example', displayName: 'Luis Vega' },
  { email: 'ana.robles@demo.example', displayName: 'Ana Robles' },
  { email: 'tomas.ruiz@demo.example', displayName: 'Tomás Ruiz' },
];
