import { defineTexts } from '../texts';

export const siteTexts = defineTexts('sites', {
  intro: {
    pt: 'Os lugares onde se trabalha. Cada escala e cada pessoa pode ter quantos precisar.',
    en: 'The places where people work. Each shift and each person can have any number.',
  },
  add: { pt: 'Novo local', en: 'New site' },
  empty: {
    pt: 'Cadastre as lojas, obras ou postos onde se bate o ponto pelo celular.',
    en: 'Add the stores, works or posts where people punch on their phones.',
  },
  name: { pt: 'Nome do local', en: 'Site name' },
  nameHint: { pt: 'Aparece em cada marcação feita aqui.', en: 'It shows on each punch made here.' },
  where: { pt: 'Onde fica', en: 'Where it is' },
  movingHint: {
    pt: 'Uma mudança vale daqui em diante. As marcações já registradas ficam como estão.',
    en: 'A change applies from here on. Punches already recorded stay as they are.',
  },
  coordinates: { pt: 'Coordenadas', en: 'Coordinates' },
  lat: { pt: 'Latitude', en: 'Latitude' },
  lng: { pt: 'Longitude', en: 'Longitude' },
  radiusM: { pt: 'Raio', en: 'Radius' },
  within: { pt: 'Raio de {{distance}}', en: 'Within {{distance}}' },

  usePosition: { pt: 'Usar a minha localização', en: 'Use my location' },
  noPosition: {
    pt: 'Não foi possível obter a sua localização. Permita o acesso a ela ou digite as coordenadas.',
    en: 'Your location could not be read. Allow access to it, or type the coordinates.',
  },
  roughPosition: {
    pt: 'Esta localização pode estar errada em até {{metres}} m. Confira as coordenadas antes de salvar.',
    en: 'This location may be up to {{metres}} m out. Check the coordinates before saving.',
  },
  paste: { pt: 'Ou cole de um app de mapas', en: 'Or paste from a map app' },
  pasteHint: {
    pt: 'As coordenadas ou o link do lugar.',
    en: 'The place’s coordinates, or its link.',
  },
  nothingPasted: {
    pt: 'Não há coordenadas aqui. No app de mapas, toque e segure no lugar e copie os dois números.',
    en: 'This holds no coordinates. In the map app, press and hold the place, and copy the two numbers.',
  },
  map: { pt: 'Mapa do local', en: 'Map of the site' },
  zoomIn: { pt: 'Aproximar', en: 'Zoom in' },
  zoomOut: { pt: 'Afastar', en: 'Zoom out' },
  tapToPlace: { pt: 'Toque no mapa para marcar o local.', en: 'Tap the map to place the site.' },
  tapToMove: { pt: 'Toque no mapa para mover o local.', en: 'Tap the map to move the site.' },

  ofShift: { pt: 'Local de trabalho (opcional)', en: 'Site (optional)' },
  ofShiftHint: {
    pt: 'Marcações pelo celular feitas além do raio aparecem como fora do local.',
    en: 'Phone punches made beyond the radius show as off-site.',
  },
  sites: { pt: 'Locais', en: 'Sites' },
  anyOfThem: {
    pt: 'A marcação vale em qualquer um deles.',
    en: 'A punch is on site at any of them.',
  },
  orPlaceOne: {
    pt: 'Escolha entre os cadastrados ou marque um novo abaixo.',
    en: 'Choose among yours, or place a new one below.',
  },
  remove: { pt: 'Remover o local', en: 'Remove the site' },
  manage: { pt: 'Editar ou criar locais', en: 'Edit or add sites' },
  own: { pt: 'Locais próprios', en: 'Own sites' },
  ownHint: {
    pt: 'Valem junto com os da escala. Fora de todos, a marcação fica fora do local.',
    en: 'They count along with the shift’s. Outside all of them, a punch is off-site.',
  },
});
