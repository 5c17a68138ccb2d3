export const LONGEST_NICKNAME = '가나다라마바사아자차카산';
