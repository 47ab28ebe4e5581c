export const onboarding = {
  welcome: {
    title: 'Façonnons le quartier, ensemble',
    message: 'Partagez vos idées, placez les lieux qui comptent et voyez ce qu’ils deviennent.',
    email: 'Adresse e-mail',
    emailPlaceholder: 'vous@example.org',
    sendCode: 'Recevoir un code',
    noPassword: 'Sans mot de passe',
  },
  code: {
    title: 'Consultez votre messagerie',
    message: 'Nous avons envoyé un code à six chiffres à {{email}}. Il est valable 10 minutes.',
    label: 'Code à six chiffres',
    incomplete: 'Saisissez les six chiffres reçus par e-mail',
    signIn: 'Se connecter',
    resend: 'Recevoir un nouveau code',
    resent: 'Un nouveau code est en route',
  },
  profile: {
    title: 'Bienvenue\u00A0!',
    message: 'Présentez-vous à vos voisins. Ils ne verront jamais votre adresse e-mail.',
    name: 'Votre nom',
    namePlaceholder: 'Un prénom suffit',
    addPhoto: 'Ajouter une photo',
    changePhoto: 'Changer la photo',
    choosePhoto: 'Choisir une photo',
    removePhoto: 'Retirer la photo',
    crashReports: 'Envoyer les rapports de plantage',
    crashReportsHint: 'Ils nous aident à corriger les erreurs, sans votre nom ni votre position.',
    acceptTerms: 'J’accepte les règles de la communauté et j’ai lu la politique de confidentialité',
    termsRequired: 'Acceptez les règles pour continuer',
    useOtherAddress: 'Utiliser une autre adresse e-mail',
  },
  location: {
    title: 'Découvrez ce qui se passe autour de vous',
    nearby: {
      title: 'Trouvez des projets et des idées à proximité',
      message: 'Pour les chercher, votre position est arrondie à un kilomètre environ.',
    },
    foreground: {
      title: 'Seulement quand l’app est ouverte',
      message: 'Nabura ne vous suit jamais en arrière-plan.',
    },
    home: {
      title: 'Votre domicile reste privé',
      message: 'Les zones privées l’excluent des trajets que vous partagez.',
    },
  },
};
