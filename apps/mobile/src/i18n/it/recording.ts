import type { Catalogue } from '../catalogue';

export const recording: Catalogue['recording'] = {
  listening: 'In ascolto',
  ofLimit: 'di {{limit}}',
  elapsed: 'Registrato: {{elapsed}} di {{limit}}',
  secondsLeft_one: 'Si ferma e salva tra {{count}} secondo',
  secondsLeft_other: 'Si ferma e salva tra {{count}} secondi',
  stop: 'Stop',
  privacyNote: 'La registrazione viene eliminata appena diventa testo.',
  balance_one: 'Un minuto costa 1 credito. Hai {{count}} credito.',
  balance_other: 'Un minuto costa 1 credito. Hai {{count}} crediti.',
  discardTitle: 'Scartare questa registrazione?',
  discardMessage: 'Quello che hai detto finora andrà perso. Sotto è ancora in ascolto.',
  discard: 'Scarta',
  keepRecording: 'Continua a registrare',
  saved: 'Registrazione salvata',
  savedAtLimit: 'Il tempo è finito. Tutto quello che hai detto è salvato.',
  savedAtInterruption:
    'La registrazione si è interrotta. Quello che hai detto fino a lì è salvato.',
  startFailed: 'La registrazione non è partita. Forse il microfono è in uso o il telefono è pieno.',
  saveFailedTitle: 'Non è ancora stata salvata',
  saveFailedMessage:
    'La registrazione è ancora su questo telefono. Libera spazio e riprova, altrimenti Sotto riproverà alla prossima apertura.',
  transcribed: 'La registrazione ora è testo',
  deniedTitle: 'Il microfono è disattivato',
  deniedMessage:
    'Sotto ascolta solo mentre registri. Consenti il microfono nelle impostazioni del telefono, oppure per ora scrivi.',
  deniedIntroMessage:
    'Sotto ascolta solo mentre registri. Consenti il microfono nelle impostazioni del telefono.',
  approveTitle_one: 'Trascrivere {{count}} registrazione?',
  approveTitle_other: 'Trascrivere {{count}} registrazioni?',
  approveMessage:
    'In tutto costano {{cost}} crediti. Puoi anche trascriverle una alla volta dal diario.',
  approve: 'Trascrivi',
  intro: {
    title: 'Racconta al coach qualcosa di te',
    subtitle: 'Fino a due minuti. Aiuta il coaching ad adattarsi alla tua vita.',
    promptLife: 'Com’è la tua vita in questo periodo?',
    promptPeople: 'Chi è importante per te?',
    promptHope: 'Cosa speri che cambi?',
    yourIntro: 'La tua presentazione',
    record: 'Registra la presentazione',
    recordAgain: 'Registra di nuovo',
    silent: 'Nessuna parola riconosciuta. Prova a registrare di nuovo la presentazione.',
    remove: 'Rimuovi presentazione',
    removeTitle: 'Rimuovere la presentazione?',
    removeMessage: 'Il coach non ne terrà più conto. Puoi registrarne un’altra quando vuoi.',
  },
};
