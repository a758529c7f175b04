/**
 * What headers, JSON keys and labels call each part of a card, without spaces.
 * Where a file has two names for one part, the earlier in the list is taken.
 */
export const ROLE_NAMES = {
  prompt: `prompt question questions q front term terms word words expression
    phrase vocabulary vocab kanji hanzi simplified character concept statement
    side1 sidea sentence text country
    frage vorderseite begriff wort vokabel pregunta anverso frente término
    palabra recto terme mot domanda fronte termine parola pergunta termo palavra
    vraag voorkant woord fråga framsida ord spørsmål spørgsmål forside kysymys
    sana pytanie przód słowo pojęcie otázka slovo kérdés szó întrebare cuvânt
    pitanje soru terim kelime pertanyaan soalan istilah câuhỏi ερώτηση λέξη
    вопрос термин слово питання запитання термін سؤال السؤال كلمة الكلمة پرسش
    שאלה מילה प्रश्न शब्द প্রশ্ন คำถาม คำศัพท์ 问题 問題 问 問 正面 单词 單詞 词语
    質問 単語 用語 表面 질문 문제 단어 앞면`,
  answer: `answer correctanswer rightanswer ans a back definition definitions
    def meaning meanings translation translations response solution correct
    correctoption answerindex correctindex correctanswerindex answers gloss
    side2 sideb capital
    antwort rückseite bedeutung übersetzung lösung respuesta reverso dorso
    definición significado traducción réponse verso traduction signification
    risposta retro definizione significato traduzione resposta definição
    tradução antwoord achterkant definitie betekenis vertaling svar baksida
    översättning bakside bagside vastaus käännös odpowiedź tył definicja
    tłumaczenie odpověď překlad válasz jelentés răspuns traducere odgovor cevap
    yanıt tanım anlam çeviri jawaban jawapan definisi arti trảlời câutrảlời
    đápán απάντηση μετάφραση ответ определение значение перевод відповідь
    визначення переклад جواب الجواب إجابة الإجابة معنى المعنى پاسخ תשובה תרגום
    उत्तर अर्थ উত্তর คำตอบ ความหมาย 答案 答 回答 背面 意思 释义 翻译 翻譯 答え 解答
    意味 定義 裏面 답 답변 정답 뜻 의미 뒷면`,
  explanation: `explanation rationale description notes note extra backextra
    comment example erklärung notiz beispiel explicación notas ejemplo
    explication exemple spiegazione esempio explicação exemplo uitleg
    объяснение пример 解释 解説 설명`,
  hint: `hint clue reading pronunciation pinyin furigana kana romaji hinweis
    aussprache pista indice dica подсказка транскрипция 拼音 読み`,
  choice: 'choice choices option options opción opciones optionen',
  distractor: `distractor distractors wrong wronganswer wronganswers incorrect
    incorrectanswer incorrectanswers`,
  pairs: 'pairs matches',
  left: 'left',
  right: 'right',
  mode: 'mode type cardtype questiontype kind',
  subdeck: 'deck subdeck deckname',
  other: `id guid uuid no nr number index tag tags category topic chapter
    lesson unit level difficulty pos partofspeech image picture audio date`,
};

/** One language a line: a header names two, and `German,Deutsch` is a card. */
export const LANGUAGE_NAMES = `
  english en englisch inglés anglais inglese engels engelska angielski ingilizce английский англійська 英语 英文 英語 영어
  spanish spanisch español espagnol spagnolo espanhol spaans испанский 西班牙语
  french fr französisch francés français francese frans французский 法语
  german de deutsch alemán allemand tedesco alemão duits niemiecki немецкий 德语
  italian italienisch italiano italien italiaans итальянский
  portuguese pt portugiesisch portugués portugais portoghese
  russian ru russisch ruso russe russo русский
  japanese japanisch japonés japonais японский 日本語 日语 일본어
  chinese zh mandarin chinesisch chino chinois китайский 中文 汉语 中国語
  korean koreanisch coreano coréen 한국어 韓国語 韩语
  arabic arabisch árabe العربية
  dutch nl niederländisch nederlands
  latin latein latino
  turkish türkisch türkçe
  polish polnisch polski
  ukrainian українська
  swedish svenska
  norwegian norsk
  danish dansk
  finnish suomi
  czech čeština
  hungarian magyar
  romanian română
  greek ελληνικά
  hebrew עברית
  persian farsi فارسی
  hindi हिन्दी हिंदी
  thai ไทย
  vietnamese tiếngviệt
  indonesian bahasaindonesia`;
