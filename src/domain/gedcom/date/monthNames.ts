// Each string lists the months of one year in order, separated by spaces.
// A vertical bar separates the spellings of one month.

export const GREGORIAN_MONTH_NAMES = {
  english:
    'jan|january feb|february mar|march apr|april may jun|june jul|july aug|august sep|sept|september oct|october nov|november dec|december',
  german:
    'januar|jänner|jän februar|feber|febr märz|maerz|mär|mrz april mai juni juli august september oktober|okt november dezember|dez',
  dutch:
    'januari februari maart|mrt april mei juni juli augustus september oktober november december',
  scandinavian:
    'januar februar mars|marts april maj juni juli augusti september oktober november desember|des',
  french:
    'janvier|janv février|févr|fév mars avril|avr mai juin juillet|juil|juill août|aoû septembre octobre novembre décembre',
  spanish:
    'enero|ene febrero marzo abril|abr mayo junio julio agosto|ago septiembre|setiembre octubre noviembre diciembre|dic',
  portuguese:
    'janeiro fevereiro março abril maio junho julho agosto setembro|set outubro|out novembro dezembro',
  italian:
    'gennaio|gen febbraio marzo aprile maggio|mag giugno|giu luglio|lug agosto settembre ottobre|ott novembre dicembre',
  polish:
    'styczeń|stycznia|sty luty|lutego|lut marzec|marca kwiecień|kwietnia|kwi maj|maja czerwiec|czerwca|cze lipiec|lipca|lip sierpień|sierpnia|sie wrzesień|września|wrz październik|października|paź listopad|listopada|lis grudzień|grudnia|gru',
  czech:
    'leden|ledna únor|února březen|března duben|dubna květen|května červen|června červenec|července srpen|srpna září říjen|října listopad|listopadu prosinec|prosince',
  hungarian:
    'január február március|márc április május június július augusztus szeptember|szept október november december',
  finnish:
    'tammikuu|tammikuuta helmikuu|helmikuuta maaliskuu|maaliskuuta huhtikuu|huhtikuuta toukokuu|toukokuuta kesäkuu|kesäkuuta heinäkuu|heinäkuuta elokuu|elokuuta syyskuu|syyskuuta lokakuu|lokakuuta marraskuu|marraskuuta joulukuu|joulukuuta',
  russian:
    'январь|января|янв февраль|февраля|фев март|марта|мар апрель|апреля|апр май|мая июнь|июня|июн июль|июля|июл август|августа|авг сентябрь|сентября|сен|сент октябрь|октября|окт ноябрь|ноября|ноя декабрь|декабря|дек',
};

export const HEBREW_MONTH_NAMES =
  'tsh|tishri|tishrei csh|cheshvan|heshvan ksl|kislev tvt|tevet shv|shevat adr|adar ads nsn|nisan iyr|iyar svn|sivan tmz|tammuz aav ell|elul';

export const FRENCH_REPUBLICAN_MONTH_NAMES =
  'vend|vendémiaire brum|brumaire frim|frimaire nivo|nivôse pluv|pluviôse vent|ventôse germ|germinal flor|floréal prai|prairial mess|messidor ther|thermidor fruc|fructidor comp';

/** GEDCOM's own month codes, which are the first spellings. */
export const MONTH_CODES = {
  gregorian: listMonthCodes(GREGORIAN_MONTH_NAMES.english),
  julian: listMonthCodes(GREGORIAN_MONTH_NAMES.english),
  hebrew: listMonthCodes(HEBREW_MONTH_NAMES),
  frenchRepublican: listMonthCodes(FRENCH_REPUBLICAN_MONTH_NAMES),
};

function listMonthCodes(monthNames: string): string[] {
  return monthNames.replace(/\|\S+/g, '').toUpperCase().split(' ');
}
