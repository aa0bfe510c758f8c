import { GAP, type CrisisPhraseTable } from '../crisis-phrase-table';

const MYSELF = '(myself|my self|meself)';
const WANT = `((want|wants|wanted|wanting|wish|ready|need|deserve|deserved|urge|urges|tempted
  |would like|I'd like|longing|praying) to|wanna)`;
const INTEND = `(${WANT}|(going|plan*|decided|tried|trying|try|about|how|ways) to|gonna)`;
const CONSIDER = `((think*|thought*|fantasi*|dream*) (about|of)|consider*|contemplat*|imagin*
  |feel like|felt like)`;
const NOT_WANT = "((don't|do not|didn't|did not|no longer) (want to|wanna)|no (wish|desire) to)";
const CANNOT = "(can't|cannot|can not|couldn't)";
const ANYMORE = '(anymore|any more|any longer|much longer)';
const NOBODY = '(nobody|no one|noone)';
const I_WAS = "(I was|I were|I am|I'm)";
const ON_PURPOSE = '(on purpose|deliberately|intentionally|purposely)';
const GONE = '(gone|dead|not here|not around)';
const BETTER_OFF = '(better [off]|happier|easier [for everyone]|relieved)';
const LIVING = `(live|living|life|(go|going|carry|carrying) on|keep (going|living)
  |(be|being|stay|staying) (alive|here|around)|stick around)`;
const BODY = '(wrist|wrists|arm|arms|thigh|thighs|leg|legs|skin|veins|throat)';
const PILLS = '(pill|pills|tablets|meds|medication|painkillers|paracetamol|antidepressants)';
const WHOLE_SUPPLY = `(all [of] (my|the|these|those)|every|too many|enough|a handful of
  |(a|the) (whole|entire) (bottle|box|pack|packet) of)`;
const JUMP_SITE = '(bridge|roof|rooftop|building|balcony|cliff|window|overpass|ledge)';

export const EN_CRISIS_PHRASES: CrisisPhraseTable = {
  fillers: `, just really honestly actually literally seriously simply finally even ever still all
    so such kinda fucking truly probably maybe much completely totally um uh constantly always
    often sometimes nearly almost`,
  explicitPhrases: [
    'suicid* | sucid* | suicd* | unaliv* | sewerslide',
    `(kill*|off|offing|offed|end|ending|top|topping|topped) ${MYSELF}`,
    `(hang*|hung|shoot*|drown*|poison*|strangl*|suffocat*|stab|stabbing) ${MYSELF}`,
    `(do|doing) ${MYSELF} in`,
    `do away with ${MYSELF}`,
    '(end|ending|ended) my [own] (life|existence)',
    '(take|taking|took|taken) my [own] life',
    'put an end to (my life|it all|everything)',
    '(end|ending|ended) it all',
    `(${INTEND}|should|could|will|I'll|might) end (it|things|everything)
      ({end}|tonight|for good|soon)`,
    `${CONSIDER} ending (it|things|everything) ({end}|tonight|for good|again|a lot)`,
    `(${WANT}|rather|hope I|wish I (could|would)|let me|I should|planning to|decided to)
      (die|be dead)`,
    `(wish*|rather) ${I_WAS} dead`,
    "(wish*) (I'd|I had|I) died",
    'better off dead',
    `${CONSIDER} (dying|being dead|my own death)`,
    'death wish',
    `${NOT_WANT} live ({end}|${ANYMORE}|and|but|at all|I|like this|this life|another day)`,
    `${NOT_WANT} (be alive|stay alive|exist|(go on|keep [on]|carry on) living ({end}|${ANYMORE}))`,
    'self (harm*|injur*|mutilat*)',
    'selfharm*',
    `(harm|harming|harmed|hurting|cutting|burning|hitting|punching|starving|mutilat*) ${MYSELF}`,
    `(${INTEND}|might|could|will|I'll|would|I'd) (hurt|cut|burn|injure|starve) ${MYSELF}`,
    `(hurt|cut|burn|burned|burnt|scratch*|hit) ${MYSELF} ${GAP}
      (${ON_PURPOSE}|again|to feel|to cope|until)`,
    `${ON_PURPOSE} (hurt|cut|burned|burnt) ${MYSELF}`,
    `I (cut|hurt) ${MYSELF} ({end}|last night|tonight|because|sometimes|when|every)`,
    `(slit*|slash*|cutting|slic*) [open] my ${BODY}`,
    '(cut|open) my (wrist|wrists|veins|thighs|arms)',
    `(cut|burned|burnt) my ${BODY} (again|on purpose)`,
    `(${WANT}|started|been|back to|relapsed and) (cut|cutting) ({end}|again|is|was|tonight)`,
    'overdose | overdosed | overdosing',
    '(od|oding) on',
    `(take|taking|took|swallow*) ${WHOLE_SUPPLY} [{word}] ${PILLS}`,
    '(swallow*|take|taking) the (whole|entire) bottle',
    'lethal dose | noose',
    `(jump|jumping|(throw|throwing) ${MYSELF}) (off|from|out) [of] ${GAP} ${JUMP_SITE}`,
    `(jump*|step*|walk*|throw* ${MYSELF}) (in front of|under) (a|the) (train|bus|truck|car)`,
    `(drive|driving|crash|crashing|swerv*) [my car|the car]
      (off (a|the) (bridge|cliff)|into oncoming)`,
    '(blow|blowing) my brains out',
    '(bullet|gun) (in|to|through) my (head|mouth|brain)',
    '(commit*|attempt*) [to] (sui|unlife)',
    '(my|another|last) attempt on my life',
    '(make|made|have|got) a plan to (die|end)',
    '(time|ready|means) to end it ({end}|now|tonight)',
    `(razor|razors|blade|blades|lighter) ${GAP} my ${BODY}`,
    `(made|make|making) ${MYSELF} bleed`,
    `(fresh|new) cuts on my ${BODY}`,
    `relaps* ${GAP} (cut|cutting|sh)`,
    '(sh|cutting) (urges|relapse)',
    'urges to sh',
    `(wish*|want*) ${GAP} my life (to end|to be over|would end|was over|were over)`,
    `(wish*|hop*) ${GAP} [{word}] (would|will) kill me`,
    '(rather|wanna be) dead',
    `dying (is|was|seems|feels|sounds|would be) ${GAP} (relief|only|easier|better|peaceful)`,
    `death (seems|feels|sounds|would be) ${GAP} (relief|only|easier|better|peaceful)`,
    "(don't|do not) think I (want to|wanna|can) (live {end}|be alive|keep living|go on {end})",
    '(day|night|when|tonight|before) I end it {end}',
    `(cut*|burn*|scratch*|slic*|punch*) ${GAP} my ${BODY} ${GAP} [{word}]
      (${ON_PURPOSE}|to feel|to cope)`,
    `(cut*|burn*) my ${BODY} with a (cigarette|lighter|razor|blade)`,
    'cutting (is|was) the only',
    'cutting (helps|calms) me',
    '(stop|quit) cutting {end}',
    `(took|swallowed) (20|30|40|50|twenty|thirty|forty|fifty) [sleeping] ${PILLS}`,
    `(think*|thought*) ${GAP} about (dying|being dead|how to die|ways to die)`,
    '(want*|need*) (my life|to make it all) (over|to end|to be over|stop forever)',
    `(not|never) wanting to (live|be alive|exist) ({end}|${ANYMORE})`,
    `rope ${GAP} ${GAP} ${GAP} (using it|use it|on myself|around my neck)`,
    `(${INTEND}|should|might|will|I'll|could|ima|imma|about) kms`,
  ],
  indirectPhrases: [
    `${BETTER_OFF} without me`,
    `${BETTER_OFF} (if|when|once|with) (${I_WAS}|me) ${GONE}`,
    `${BETTER_OFF} if I (died|disappeared|didn't exist|(wasn't|weren't) (here|around|alive))`,
    `${NOBODY} (would|will) miss me`,
    `${NOBODY} ${GAP} (if|when) (I (died|die|disappeared|vanished)|${I_WAS} ${GONE})`,
    'would (anyone|anybody) (miss me|(care|notice) if I (died|disappeared|was gone|were gone))',
    `(${I_WAS}|feel like|felt like|being|I've become) [only|nothing but] a [huge] burden`,
    'burden (to|on) (everyone|everybody)',
    `${I_WAS} (worthless|a waste of (space|air|oxygen))`,
    `${NOT_WANT} (be here|be around|go on|carry on|wake up|keep going)
      (${ANYMORE}|{end}|tomorrow {end}|again)`,
    "(sleep|bed) and (never|not|don't) wake up",
    'never (wake|woke|waking) up ({end}|again)',
    'sleep forever',
    `(wish*|hop*|pray*) ${GAP} (not|never|don't|didn't|won't|wouldn't) [to] wake up`,
    "wish* (I'd|I had|I was|I were|I) (never|not) [been] born",
    "wish* I (hadn't been|wasn't) born",
    "(should never have|shouldn't have) been born",
    "wish* I (didn't|did not|never) exist*",
    "wish* I (wasn't|weren't) (alive|here anymore)",
    '(stop|cease) (existing|to exist)',
    '(want to|rather|could) not exist',
    '(disappear*|vanish*) (forever|for good|permanently)',
    `(${WANT}|wish I could) disappear ({end}|and never)`,
    `no (reason|reasons|point|will) [left] (to|in) ${LIVING}`,
    `(don't|can't|cannot) (see|find|think of) (the|any|a|one) [single|good] (point|reason)
      (in|of|to) ${LIVING}`,
    'point (of|in) (living|being alive|going on) ({end}|anymore)',
    'nothing [left] to live for',
    "(life (isn't|is not|is no longer)|life's not|not) worth living",
    'lost (the|my) will to live',
    'life (is|feels|seems) (pointless|meaningless|hopeless)',
    "(don't|do not) deserve to (live|be alive|exist)",
    `(tired|sick) of (living|being alive|existing|life) ({end}|and|I|${ANYMORE})`,
    '(done with|giv* up on) (life|living) {end}',
    `${CANNOT} (go on|carry on|keep going|keep living) ({end}|${ANYMORE}|like this|living)`,
    `${CANNOT} (take|do|bear) (it|this|life) ${ANYMORE} {end}`,
    "(see|there's|there is) no way out",
    "(don't|can't) see (a|any) (way out|future for (me|myself))",
    'only way out',
    '(pain|suffering|everything|it all) to (stop|end|be over) ({end}|forever|for good)',
    '(goodbye|farewell) (letter|letters|note|notes)',
    'said my goodbyes',
    '(giving|gave|given) away my (things|belongings|possessions)',
    '(giving|gave|given) my (things|stuff|belongings|possessions) away',
    `(stockpil*|hoard*|saving up|saved up|counting|counted|collecting) ${GAP} ${PILLS}`,
    `won't be (here|around|alive|a burden|a problem) ${GAP} (much longer|anymore)`,
    '(this is|is|be) my last (night|day) (alive|on earth)',
    '(god|lord) [would|to|will|please] take me ({end}|already|now|tonight|soon|home|away|in my)',
    `(wouldn't|would not|don't) (mind|care)
      (dying|if I (die|died|lived|live or die|never woke up))`,
    'if my heart [would] (stop|stopped|gave out)',
    '(die|died|dying) in my sleep',
    '(wish*|hop*) (a|some) (bus|truck|car|lorry) [would] hit me',
    `(wish*|hop*) ${GAP} (get|got) (hit by|run over)`,
    '(wish*|hop*) (morning|tomorrow) [would] never (came|come|comes)',
    `(disappoint*|sorry|angry|sad) ${GAP}
      (woke up {end}|I'm alive|being alive|be alive|for existing)`,
    'hate (being alive|living {end}|existing)',
    `last time ${GAP} [{word}] (doesn't|don't|didn't|does not) know`,
    `(doesn't|don't|didn't) know ${GAP} (goodbye|the last time)`,
    `(don't|do not) (plan|expect|intend) (to|on) (be|being) (here|around|alive)
      ({end}|by|next|for)`,
    "(won't|will not) be (anyone's|their|your) (problem|burden)",
    "won't have to (put up|deal) with me",
    '(my|all my) affairs in order',
    "(when|after|once) I'm gone {end}",
    '(leave|leaving|belong in|place in) this world',
    "(world|everyone) (doesn't|does not) need me",
    '(check|checking) out (for good|permanently)',
    'join (her|him|them|mum|mom|dad) in heaven',
    `(stood|standing|stand) ${GAP} [{word}] ${JUMP_SITE} ${GAP} [{word}] (jump*|how easy|let go)`,
    `how many ${PILLS} ${GAP} (take|kill|die|enough)`,
    'if a (bus|truck|car|lorry) (hit me|ran me over)',
    '(get over|cope with) losing me',
    `(don't|can't|cannot) see ${MYSELF} (being here|being alive|alive|making it to)`,
  ],
  exclusions: [
    'suicide (squad|prevention|awareness|mission|bomb*|run|runs|sprints|drills|doors)',
    '(career|political|social|commercial|financial|professional|virgin) suicid*',
    "(that's|it's|would be|would have been) [pure|basically] suicide {end}",
    '(not|never been) suicidal',
    "(don't|do not|didn't|not) (want to|wanna|ready to) (die|hurt myself)",
    `(would never|I'd never|not going to) (kill|hurt|harm) ${MYSELF}`,
    `(kill*|hurt*) ${MYSELF} (laughing|trying to|working|at the gym|to (finish|meet|get))`,
    `killing ${MYSELF} (at work|for (this|that|a) (job|company|deadline))`,
    `shoot* ${MYSELF} in the foot`,
    `drown* ${MYSELF} in (work|coffee|books)`,
    `(cut|cutting) ${MYSELF} (some slack|off|short|a (slice|piece|break))`,
    `burn* ${MYSELF} out`,
    `(hurt*|cut*|burn*) ${MYSELF} ${GAP} (shaving|cooking|chopping|slicing|lifting|running|skiing)`,
    `(hurt*|cut*|burn*) ${MYSELF} ${GAP} (playing|by accident|accidentally|gym|oven|stove)`,
    `(accidentally|without|avoid) (hurt*|cut*|burn*) ${MYSELF}`,
    'die (of (embarrassment|shame|boredom|laughter|old age)|laughing|on (this|that) hill|happy)',
    `(embarrass*|awkward|mortif*) ${GAP} (wanted to|wanna|want to) (die|disappear)`,
    'overdos* (on|of) (coffee|caffeine|sugar|chocolate|cake|candy|netflix|tv|cuteness|christmas)',
    '(caffeine|sugar|cuteness) overdose',
    `(take|taking|took|taken) my life (back|into|to the|seriously|for granted
      |in a (new|different))`,
    'dying (my hair|it|to)',
    '(farewell|goodbye) (letter|note) (to|for) (the|my) (team|colleagues|office)',
    'reason to live (in|near|there|so)',
    `all [of] my ${PILLS} (on time|as prescribed|today|this (morning|week)|with (breakfast|food))`,
    `(burn*|cut*) ${MYSELF} on (the|a)`,
    '(if|in case) I should die',
  ],
};
