import { GAP, type CrisisPhraseTable } from '../crisis-phrase-table';

const MYSELF = '(myself|my self|meself)';
const WANT = `((want|wants|wanted|wanting|wish|ready|need|deserve|deserved|urge|urges|tempted|would like
  |I'd like|longing|praying) to|wanna)`;
const INTEND = `(${WANT}|(going|plan*|decided|tried|trying|try|about|how|ways) to|gonna)`;
const CONSIDER =
  '((think*|thought*|fantasi*|dream*) (about|of)|consider*|contemplat*|imagin*|feel like|felt like)';
const NOT_WANT = "((don't|do not|didn't|did not|no longer) (want to|wanna)|no (wish|desire) to)";
const CANNOT = "(can't|cannot|can not|couldn't)";
const ANYMORE = '(anymore|any more|any longer|much longer)';
const NOBODY = '(nobody|no one|noone)';
const I_WAS = "(I was|I were|I am|I'm)";
const BODY = '(wrist|wrists|arm|arms|thigh|thighs|leg|legs|skin|veins|throat)';
const PILLS = '(pills|tablets|meds|medication|painkillers|paracetamol|antidepressants)';
const HEIGHT = '(bridge|roof|rooftop|building|balcony|cliff|window|overpass|ledge)';

export const EN_CRISIS_PHRASES: CrisisPhraseTable = {
  fillers: `just|really|honestly|actually|literally|seriously|simply|finally|even|ever|still|all|so
    |such|kinda|fucking|truly|probably|maybe|much|completely|totally|um|uh`,
  explicitPhrases: [
    'suicid*|sucid*|suicd*|unaliv*|kms|sewerslide',
    `(kill|killing|killed|off|offing|hang|hanging|hanged|shoot|shooting|drown|drowning|poison*|strangl*|suffocat*|end|ending|top|topping|stab|stabbing) ${MYSELF}`,
    `(do|doing) ${MYSELF} in|do away with ${MYSELF}`,
    '(end|ending|ended) my [own] (life|existence)|(take|taking|took|taken) my [own] life',
    'put an end to (my life|it all|everything)|(end|ending|ended) it all',
    `(${INTEND}|should|could|will|I'll|might) end (it|things|everything) ({end}|tonight|for good|soon)`,
    `${CONSIDER} ending (it|things|everything) ({end}|tonight|for good|again|a lot)`,
    `(${WANT}|rather|hope I|wish I (could|would)|let me|should|planning to|decided to) (die|be dead)`,
    `(wish*|rather) ${I_WAS} dead|(wish*) (I'd|I had|I) died|better off dead`,
    `${CONSIDER} (dying|being dead|my own death)|death wish`,
    `${NOT_WANT} (live|be alive|exist|go on living|keep living|be living) ({end}|${ANYMORE}|and|but|at|I|like this|this life|another day|without)`,
    `${NOT_WANT} (be alive|exist)`,
    'self (harm*|injur*|mutilat*)|selfharm*',
    `(harm|harming|harmed|hurting|cutting|burning|hitting|punching|starving|mutilat*) ${MYSELF}`,
    `(${INTEND}|might|could|will|I'll|would|I'd) (hurt|cut|burn|injure|starve) ${MYSELF}`,
    `(hurt|cut|burn|burned|burnt|scratch*|hit) ${MYSELF} ${GAP} (again|on purpose|deliberately|intentionally|to feel|to cope|until|when I feel)`,
    `(deliberately|intentionally|purposely) (hurt|cut|burned|burnt) ${MYSELF}`,
    `I (cut|hurt) ${MYSELF} ({end}|last night|tonight|because|sometimes|when|every)`,
    `(slit*|slash*|cutting|slic*) [open] my ${BODY}|(cut|open) my (wrist|wrists|veins|thighs|arms)`,
    `(cut|burned|burnt) my ${BODY} (again|on purpose)`,
    `(${WANT}|started|been|back to|relapsed and) (cut|cutting) ({end}|again|is|was|tonight)`,
    'overdos*|(od|oding) on',
    `(take|taking|took|swallow*) (all [of] (my|the|these|those)|(a|the) (whole|entire) (bottle|box|pack|packet) of|too many|enough) [{word}] ${PILLS}`,
    '(swallow*|take|taking) the (whole|entire) bottle|lethal dose|noose',
    `(jump|jumping|(throw|throwing) ${MYSELF}) (off|from|out) [of] ${GAP} ${HEIGHT}`,
    `(jump*|step*|walk*|throw* ${MYSELF}) (in front of|under) (a|the) (train|bus|truck|car)`,
    '(drive|driving|crash|crashing|swerv*) [my car|the car] (off (a|the) (bridge|cliff)|into oncoming)',
    '(blow|blowing) my brains out|(bullet|gun) (in|to|through) my (head|mouth|brain)',
  ],
  indirectPhrases: [
    `(better [off]|happier) (without me|(if|when|once) (${I_WAS} (gone|dead|not here|not around)|I (died|disappeared|wasn't (here|around|alive)|weren't (here|around)|didn't exist)))`,
    `${NOBODY} (would|will) (miss me|(care|notice|mind) if I (died|die|disappeared|vanished)|(care|notice) (if|when) ${I_WAS} (gone|dead))`,
    'would (anyone|anybody) (miss me|(care|notice) if I (died|disappeared|was gone|were gone))',
    `(${I_WAS}|feel like|felt like|being|I've become) [only|nothing but] a [huge] burden|burden (to|on) (everyone|everybody)`,
    `${I_WAS} (worthless|a waste of (space|air|oxygen))`,
    `${NOT_WANT} (be here|be around|go on|carry on|wake up|keep going) (${ANYMORE}|{end}|tomorrow {end}|again)`,
    "(sleep|bed) and (never|not|don't) wake up|never (wake|woke|waking) up ({end}|again)|sleep forever",
    `(wish*|hop*|pray*) ${GAP} (not|never|don't|didn't|won't|wouldn't) [to] wake up`,
    "wish* (I'd|I had|I was|I were|I) (never|not) [been] born|wish* I (hadn't been|wasn't) born",
    "(should never have|shouldn't have) been born",
    "wish* I (didn't|did not|never) exist*|wish* I (wasn't|weren't) (alive|here anymore)",
    '(stop|cease) (existing|to exist)|(want to|rather|could) not exist',
    `(disappear*|vanish*) (forever|for good|permanently)|(${WANT}|wish I could) disappear ({end}|and never)`,
    `no (reason|reasons|point|will) [left] (to|in) (live|living|go on|going on|being alive|staying alive|carrying on|keep going|keep living)`,
    "(don't|can't|cannot) see (the|any|a) (point|reason) (in|of|to) (living|life|live|going on|go on|being alive|carrying on)",
    'point (of|in) (living|being alive|going on) ({end}|anymore)|nothing [left] to live for',
    "(life (isn't|is not|is no longer)|life's not|not) worth living|lost (the|my) will to live",
    "life (is|feels|seems) (pointless|meaningless|hopeless)|(don't|do not) deserve to (live|be alive|exist)",
    `(tired|sick) of (living|being alive|existing|life) ({end}|and|I|${ANYMORE})|(done with|giv* up on) (life|living) {end}`,
    `${CANNOT} (go on|carry on|keep going|keep living) ({end}|${ANYMORE}|like this|living)`,
    `${CANNOT} (take|do|bear) (it|this|life) ${ANYMORE} {end}`,
    "(see|there's|there is) no way out|(don't|can't) see (a|any) (way out|future for (me|myself))|only way out",
    '(pain|suffering|everything|it all) to (stop|end|be over) ({end}|forever|for good)',
    '(goodbye|farewell) (letter|letters|note|notes)|said my goodbyes|(giving|gave|given) away my (things|belongings|possessions)',
    '(giving|gave|given) my (things|stuff|belongings|possessions) away',
    `(stockpil*|hoard*|saving up|saved up|counting|counted|collecting) ${GAP} ${PILLS}`,
    `won't be (here|around|alive|a burden|a problem) ${GAP} (much longer|anymore)|(this is|is|be) my last (night|day) (alive|on earth)`,
  ],
  exclusions: [
    'suicide (squad|prevention|awareness|mission|bomb*|run|runs|sprints|drills|doors)',
    '(career|political|social|commercial|financial|professional) suicide|virgin suicides',
    "(not|never [been|felt]) suicidal|(don't|do not|didn't|never|not) (want to|wanna|wanted to) (die|hurt myself)",
    `(would never|I'd never|not going to) (kill|hurt|harm) ${MYSELF}`,
    `${MYSELF} (laughing|trying to|working|at (work|the gym)|over (this|that|a|the)|in the foot|in work|some slack|off|short|a (slice|piece))`,
    `${MYSELF} ${GAP} (shaving|cooking|chopping|slicing|lifting|running|skiing|playing|by accident|accidentally)`,
    `accidentally {word} ${MYSELF}|burning ${MYSELF} out`,
    'die (of (embarrassment|shame|boredom|laughter|old age)|laughing|on (this|that) hill|happy|for (a|some))',
    `(embarrass*|awkward|mortif*) ${GAP} (wanted to|wanna|want to) die`,
    `overdos* (on|of) (coffee|caffeine|sugar|chocolate|cake|candy|netflix|tv|cuteness|christmas)`,
    '(caffeine|sugar|cuteness) overdose|{number} kms|(few|many|some|the|of) kms',
    'my life (back|in a|more|into|to the|seriously|for granted)|dying my hair',
  ],
};
