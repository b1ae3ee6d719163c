import { defineTexts } from '../texts';

export const punchTexts = defineTexts('punch', {
  record: { pt: 'Registrar ponto', en: 'Punch now' },
  camera: { pt: 'Imagem da câmera frontal', en: 'The front camera’s picture' },
  noPhoto: { pt: 'Sem foto', en: 'No photo' },
  you: { pt: 'Você', en: 'You' },

  locating: { pt: 'Buscando a sua localização…', en: 'Finding your location…' },
  located: { pt: 'Localização encontrada', en: 'Location found' },
  onSite: { pt: 'No local de trabalho, a {{distance}}', en: 'At the workplace, {{distance}} away' },
  nearestSite: { pt: 'O mais próximo: {{name}}', en: 'Nearest: {{name}}' },
  offSite: { pt: 'A {{distance}} do local de trabalho', en: '{{distance}} from the workplace' },
  accuracy: { pt: 'Precisão de {{distance}}', en: 'Accurate to {{distance}}' },
  lowAccuracy: {
    pt: 'A localização está imprecisa. Isso fica anotado, mas não impede o ponto.',
    en: 'Your location is imprecise. That is noted, but does not block the punch.',
  },
  lowAccuracyBlocked: {
    pt: 'A localização está imprecisa. Se você já chegou, vá para perto de uma janela ou ligue o Wi-Fi e espere um pouco.',
    en: 'Your location is imprecise. If you have arrived, go near a window or turn Wi-Fi on, and wait a moment.',
  },
  approximate: { pt: 'Ative a localização precisa', en: 'Turn on precise location' },
  'approximate.why': {
    pt: 'A localização aproximada erra por quilômetros, e pode mostrar você fora do local de trabalho.',
    en: 'An approximate location can be kilometres out, and may place you away from the workplace.',
  },
  offSiteNoted: {
    pt: 'O ponto será registrado e sinalizado como fora do local.',
    en: 'The punch will be saved, and noted as off site.',
  },
  offSiteBlocked: {
    pt: 'A empresa só aceita marcações a até {{radius}} do local de trabalho.',
    en: 'The company only takes punches within {{radius}} of the workplace.',
  },
  noPosition: {
    pt: 'Não foi possível obter a localização. Confira se ela está ligada no aparelho.',
    en: 'Your location could not be read. Check that location is switched on.',
  },
  notSaved: { pt: 'Nada foi registrado.', en: 'Nothing was saved.' },
  waitAMinute: {
    pt: 'A marcação anterior vale. Entre duas marcações deve passar pelo menos um minuto.',
    en: 'The earlier punch stands. Two punches must be at least a minute apart.',
  },

  'denied.location': { pt: 'Permita o acesso à localização', en: 'Allow access to your location' },
  'denied.location.why': {
    pt: 'Sem ela não é possível bater o ponto neste aparelho.',
    en: 'Without it you cannot punch on this device.',
  },
  'denied.camera': { pt: 'Permita o acesso à câmera', en: 'Allow access to the camera' },
  'denied.camera.why': {
    pt: 'A empresa exige uma foto em cada marcação.',
    en: 'The company requires a photo with each punch.',
  },
  browserSettings: {
    pt: 'Libere o acesso nas configurações do site, no ícone ao lado do endereço.',
    en: 'Allow it in the site settings, under the icon beside the address.',
  },
  openSettings: { pt: 'Abrir os ajustes', en: 'Open settings' },

  noticeTitle: { pt: 'Antes do seu primeiro ponto', en: 'Before your first punch' },
  noticePhoto: {
    pt: 'Cada marcação leva uma foto sua. Não há reconhecimento facial.',
    en: 'Each punch carries a photo of you. There is no facial recognition.',
  },
  noticePosition: {
    pt: 'A localização é lida só nesta tela e guardada só quando você bate o ponto.',
    en: 'Your location is read only on this screen, and kept only when you punch.',
  },
  noticeAudience: {
    pt: '{{company}} usa as duas para comprovar a sua jornada. Só você, os seus gestores e os administradores podem vê-las.',
    en: '{{company}} uses both as evidence of your hours. Only you, your managers and the admins can see them.',
  },
  noticeNext: {
    pt: 'A seguir, o aparelho pede a sua permissão.',
    en: 'Next, your device asks for your permission.',
  },
  noticeContinue: { pt: 'Continuar', en: 'Continue' },
  privacyLine: {
    pt: 'Foto e localização são guardadas só ao registrar. Só você, os seus gestores e os administradores as veem.',
    en: 'Photo and location are kept only when you punch. Only you, your managers and the admins see them.',
  },
});
