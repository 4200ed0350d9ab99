import type { DemoRandom } from './demo-random';

const FIRST_NAMES =
  'Adrián Andrés Antonio Bruno Carlos Dani David Enzo Fran Gonzalo Hamza Ismael Javi Jesús Jorge Kike Lucas Manu Marcos Mateo Miguel Moussa Nacho Óscar Rafa Rubén Sergio Víctor Youssef'.split(
    ' ',
  );
const SURNAMES =
  'Acosta Aguilar Benítez Blanco Cabrera Campos Carmona Castro Cortés Delgado Domínguez Durán Fuentes Gallardo Guerrero Heredia Herrera Lozano Márquez Medina Molina Montero Muñoz Ndiaye Pardo Peña Popescu Ramos Reyes Rivas Rojas Santos Serrano Silva Torres Vázquez'.split(
    ' ',
  );

/** By team index and shirt number: the two teams of the match in play. */
const FEATURED_NAMES: Record<number, string>[] = [
  {
    1: 'Marc Vidal',
    2: 'Jaime Mora',
    3: 'Edu Cano',
    4: 'Pablo Rey',
    5: 'Luis Ibáñez',
    6: 'Tino Luna',
    7: 'Hugo Nieto',
    8: 'Mario Bravo',
    9: 'Diego Salas',
    10: 'Pau Ferrer',
    11: 'Amadou Diallo',
    14: 'Chema Soto',
    17: 'Álex Romero',
    19: 'Beto Arias',
    21: 'Nuno Costa',
  },
  { 4: 'Raúl Ortega', 7: 'Hugo Marín', 10: 'Sam Okafor', 14: 'Iván Prieto' },
];

export function drawPlayerName(
  random: DemoRandom,
  featuredTeamIndex: number,
  shirtNumber: number,
): string {
  return (
    FEATURED_NAMES[featuredTeamIndex]?.[shirtNumber] ??
    `${random.drawItem(FIRST_NAMES)} ${random.drawItem(SURNAMES)}`
  );
}
