import type { legal as en } from '../en/legal';

export const legal: typeof en = {
  operator: 'Üzemeltető és kapcsolat',
  privacy: {
    introduction:
      'A térkép, a figyelmeztetések, a parkolás és a kártyatárca fiók nélkül is működik. Itt soroljuk fel, mit és hol tárol az alkalmazás és a weboldal.',
    sections: [
      {
        heading: 'Ami az eszközödön marad',
        items: [
          'A helyzeted és az útvonalad. A figyelmeztetéseket, a közeli helyeket és a parkolási zónát a telefon számítja ki. Helyadat csak azzal együtt jut el hozzánk, amit te küldesz be.',
          'A vezetési módban megjegyzett útvonalaid, titkosítva. A vezetési beállításokban törölheted őket, és azt is beállíthatod, hogy ne jegyezzen meg újakat.',
          'Az, hogy hol parkol az autód, az otthonod és a munkahelyed címe, valamint a legutóbbi kereséseid.',
          'Amíg vendég vagy: a kártyáid, járműveid, parkolási előzményeid és beállításaid.',
          'Ha a telefonod biztonsági mentése be van kapcsolva, másolatot készít a Google- vagy Apple-fiókodba: Androidon a kártyáidról és a fotóikról, iPhone-on az alkalmazás tárolt adatairól, köztük a fentiekről. Ehhez a másolathoz nem férünk hozzá, és törölni sem tudjuk. A törölt adatok a következő mentéskor kerülnek ki belőle.',
        ],
      },
      {
        heading: 'Amit a tagokról tárolunk',
        items: [
          'Az e-mail-címedet, becenevedet, nyelvedet és szerepkörödet, a belépéseid időpontjait és az esetleges felfüggesztés indokát.',
          'A közúti jelzéseidet és szavazataidat, helyszínnel, időponttal és megjegyzéssel.',
          'Egy moderátoroknak szóló jelölést, ha szokatlanul sok jelzést vagy „Már nincs” szavazatot küldesz, vagy ha visszatartjuk egy jelzésedet. Az utolsó változása után 30 nappal töröljük.',
          'A kártyáidat és a fotóikat, titkosítva.',
          'A járműveid rendszámát és a parkolási előzményeidet, zónával, időpontokkal és díjjal.',
          'Az értesítési beállításaidat és azoknak a telefonoknak az értesítési azonosítóját, amelyeken beléptél.',
          'A kedvezménykártya igénylésekor megadott nevet és postacímet.',
          'Az általad beküldött helyeket, programokat, üzleteket, akciókat, fotókat és javításokat, valamint a moderátorok döntéseit. A fotókból feltöltéskor töröljük a hely- és kameraadatokat.',
        ],
      },
      {
        heading: 'Ki látja',
        items: [
          'A közúti jelzések nyilvánosak, és megmaradnak a térkép előzményeiben. A beküldőt, a szavazókat, valamint a rendőri és hatósági ellenőrzések megjegyzéseit csak a moderátorok látják.',
          'A többi beküldött tartalom moderátori jóváhagyás után lesz nyilvános.',
          'A belépési kódokat a levelezési szolgáltatónk, az értesítéseket az Expo, az Apple és a Google kézbesíti.',
          'A térképszolgáltató – az alkalmazásban az Apple vagy a Google – látja, melyik területet nézed. A parkolási SMS a telefonodról, a mobilszolgáltatódon át jut el a parkolás üzemeltetőjéhez.',
          'Nem használunk hirdetési vagy analitikai követőket. Akciókról csak az általad bekapcsolt kategóriákban értesítünk.',
        ],
      },
      {
        heading: 'Sütik és naplók',
        items: [
          'A weboldal belépéskor egyetlen sütit helyez el, amely 30 napig él. A böngésződ a nyelvet és a témát is megjegyzi.',
          'A visszaélések korlátozásához nagyjából egy napig őrizzük az e-mail- és IP-címek kulcsolt lenyomatát. Az alkalmazás naplóiba nem kerül cím, kód, rendszám vagy kártyaszám.',
          'Ha az alkalmazás hibába ütközik, elküldi nekünk a verziószámát, a telefon fajtáját (Android vagy iPhone) és a hiba műszaki leírását. Ebben nincs helyadat, név vagy azonosító, és nem köthető hozzád. A hiba utolsó előfordulása után 30 nappal töröljük.',
        ],
      },
      {
        heading: 'Letöltés és törlés',
        items: [
          'A Fiók oldalon – itt vagy az alkalmazásban – letöltheted az adataidat, javíthatod a profilodat, és törölheted a fiókodat.',
          'A törlés azonnali. A közúti jelzéseid és a már véget ért eseményekre leadott szavazataid megjegyzés nélkül, hozzád nem köthetően megmaradnak. A jóváhagyott helyek a térképen maradnak.',
          'Ezeket a jelzéseket és szavazatokat a törlés után 7 napig egy közös, véletlen kulcs köti össze, hogy a moderátorok egy lépésben visszavonhassák a visszaéléseket. A kulcs nem kapcsolódik névhez, címhez vagy fiókhoz, és utána töröljük.',
          'Hogy új fiókkal ne lehessen megkerülni a korlátokat, megőrizzük az e-mail-cím kulcsolt lenyomatát és kerekített időpontokat: a jelzésekét és a „Már nincs” szavazatokét nagyjából egy napig, a moderátor által eltávolított jelzésekét nagyjából 30 napig. Helyszín vagy szöveg nincs köztük.',
          'Megőrizzük a fiók véletlen azonosítójának lenyomatát. Ezt minden telefonod ellenőrzi, akkor is, ha már kiléptél rajta, és törli a rajta tárolt adataidat. A lenyomat a naplóinkba is bekerül, hogy egy biztonsági mentés visszaállítása után újra törölhessük a fiókot.',
          'Felfüggesztés után egy évig megőrizzük az e-mail-cím kulcsolt lenyomatát, akkor is, ha a fiókot törlik. Ez csak arra szolgál, hogy a felfüggesztés az új fiókra is érvényes legyen.',
          'Panasszal a Nemzeti Adatvédelmi és Információszabadság Hatósághoz (NAIH) fordulhatsz.',
        ],
      },
    ],
  },
  terms: {
    introduction:
      'A szolgáltatás közösségi jelzések és nyílt adatok alapján segíti az autósokat. Bármelyik adat lehet hiányos, téves vagy elavult.',
    sections: [
      {
        heading: 'Vezetés',
        items: [
          'Mindig a táblák és a KRESZ az irányadók. Ha nincs figyelmeztetés, az nem jelenti, hogy szabad az út.',
          'Vezetés közben ne vedd kézbe a telefont.',
          'Egyes országokban tilos traffipaxra figyelmeztető alkalmazást használni. Külföldi használat előtt nézz utána a helyi szabályoknak.',
        ],
      },
      {
        heading: 'Parkolás',
        items: [
          'Az alkalmazás előkészíti az SMS-t. A díjat a mobilszolgáltatód és a parkolás üzemeltetője számítja fel, a fizetést pedig csak az üzemeltető válasza igazolja.',
          'A zónakódot és a díjat ellenőrizd a táblán. Az alkalmazásban látható összeg becslés.',
          'A parkolás leállításáért te felelsz.',
        ],
      },
      {
        heading: 'Amit beküldesz',
        items: [
          'Csak azt jelezd, amit igaznak tartasz, óránként legfeljebb 10 alkalommal.',
          'A korlátok, a szavazatok és a felfüggesztés postafiókonként számítanak, akármelyik címváltozatával lépsz be.',
          'Ha a moderátorok rendre eltávolítják a jelzéseidet, az újak legfeljebb 30 napon át moderátorra várnak.',
          'Mások személyes adatait hagyd ki, és csak olyan fotót tölts fel, amelyet jogosan használsz.',
          'Hozzájárulsz, hogy a beküldött tartalmat a fiókod törlése után is megmutassuk a többi felhasználónak.',
          'A moderátorok elutasíthatnak vagy eltávolíthatnak tartalmat, és felfüggeszthetnek fiókot. Ezt mindig megindokolják.',
        ],
      },
      {
        heading: 'Üzletek és térképadatok',
        items: [
          'A kedvezményeiért és akcióiért minden üzlet maga felel.',
          'Térképadatok: © OpenStreetMap-közreműködők, az Open Database License feltételei szerint.',
        ],
      },
    ],
  },
};
